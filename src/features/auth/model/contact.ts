import { z } from 'zod';

import { i18n } from '@/shared/i18n';
import { isolateLeftToRight } from '@/shared/lib/bidi';
import { parseEmail } from '@/shared/lib/email';
import { formatPhone, parsePhone, type CountryCode } from '@/shared/lib/phone';

export type ContactChannel = 'email' | 'phone';

/** An email address or a phone number as typed. `country` applies only to a phone number. */
export interface ContactInput {
  channel: ContactChannel;
  country: CountryCode;
  text: string;
}

/** A ContactField whose value is a lowercase email address or an E.164 number. */
export const contactField = z
  .custom<ContactInput>()
  .transform(({ channel, country, text }, context) => {
    const contact = channel === 'email' ? parseEmail(text) : parsePhone(text, country);
    if (contact === null) {
      const message = i18n.t(channel === 'email' ? 'auth:email.invalid' : 'validation.phone');
      context.addIssue({ code: 'custom', message });
      return z.NEVER;
    }
    return contact;
  });

export function getContactChannel(contact: string): ContactChannel {
  return contact.includes('@') ? 'email' : 'phone';
}

/** Formats a contact for display. It reads left to right in every layout. */
export function formatContact(contact: string): string {
  return getContactChannel(contact) === 'email'
    ? isolateLeftToRight(contact)
    : formatPhone(contact);
}
