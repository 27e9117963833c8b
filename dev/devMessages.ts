export interface DevMessage {
  channel: 'email' | 'whatsapp' | 'push';
  recipient: string;
  text: string;
  attachmentNames: string[];
  /** The custom data of a push. */
  data: Record<string, string>;
}

/** Returns what the dev server's fakes have sent to `recipient`, oldest first. */
export async function fetchDevMessages(apiUrl: string, recipient: string): Promise<DevMessage[]> {
  const response = await fetch(`${apiUrl}/dev/messages?recipient=${encodeURIComponent(recipient)}`);
  const { items }: { items: DevMessage[] } = await response.json();
  return items;
}

export async function fetchSignInCode(apiUrl: string, contact: string): Promise<string> {
  const messages = await fetchDevMessages(apiUrl, contact);
  const code = messages.at(-1)?.text.match(/\d{6}/)?.[0];
  if (!code) {
    throw new Error(`no sign-in code was sent to contact=${contact}`);
  }
  return code;
}
