export default {
  title: 'Team',
  introduction: 'Staff record from their own phones, and every entry shows who made it.',
  members: 'Members',
  invitations: 'Waiting to join',
  you: 'You',
  offline: 'Changing the team needs a connection.',
  invite: 'Invite a recorder',
  rename: 'Change name',
  share: 'Share invitation',
  permissions: {
    title: 'What a recorder can do',
    record: 'Record debts, payments and cheques under their own name',
    view: 'See balances, add customers and send reminders',
    ownerOnly: 'Only the owner sets limits, changes settings and undoes other people’s entries',
  },
  form: {
    nameHint: 'Shown beside every entry they record.',
    channel: 'They will sign in with',
    channels: { phone: 'WhatsApp', email: 'Email' },
    submit: 'Create invitation',
    alreadyMember: 'This person is already on your team.',
  },
  created: {
    title: 'The invitation for {{name}} is ready',
    message: 'Share it to let them know. They join by signing in with {{contact}}.',
  },
  invitationText: {
    email:
      'Hi {{name}}, I invited you to the ledger of {{business}}. Install the Dueleaf app, sign in with this email address and tap Join:\n{{contact}}',
    phone:
      'Hi {{name}}, I invited you to the ledger of {{business}}. Install the Dueleaf app, sign in with this WhatsApp number and tap Join:\n{{contact}}',
  },
  removal: {
    action: 'Remove from team',
    title: 'Remove {{name}}?',
    message:
      'They lose access at once. Their entries stay, but any that their phone has not synced yet will not arrive. Statement links that they sent, also in reminders and receipts, stop working.',
    done: '{{name}} was removed',
    failed: '{{name}} was not removed',
  },
  cancellation: {
    action: 'Cancel invitation',
    title: 'Cancel the invitation for {{name}}?',
    message: 'They will not be able to join unless you invite them again.',
    done: 'The invitation for {{name}} was cancelled',
    failed: 'The invitation for {{name}} was not cancelled',
  },
  join: {
    title: 'You have been invited',
    message: 'Join to start recording in the business’s ledger.',
    role: 'Your role: recorder',
    accept: 'Join',
    acceptNamed: 'Join {{business}}',
    cancelled: 'The owner has cancelled this invitation.',
    joined: 'You have joined. The ledger opens once there is a connection.',
    deletesEmpty: 'You can belong to one business. {{business}} is empty, so joining deletes it.',
    ownsBusiness:
      'You can belong to one business, and you own {{business}}. Ask to be invited at another email address or number, or export your books and delete this account in Settings, then sign in again.',
    leaveFirst:
      'You can belong to one business. To join, first leave {{business}} from your profile.',
    setUpInstead: 'Set up my own business',
    empty: {
      title: 'No invitation yet',
      message: 'Ask the owner to open Team in Settings and invite {{contact}}.',
      noContact:
        'Sign out, then sign in with the email address or WhatsApp number that the owner invited.',
      refresh: 'Check again',
      unchanged:
        'Still no invitation. If the owner invited another address or number, sign out and use that one.',
    },
  },
} as const;
