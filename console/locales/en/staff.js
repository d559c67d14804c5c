export const staff = {
  title: 'Staff',
  subtitle: 'Who may open this console, and what each may do.',
  you: 'You',
  roleLabel: 'Role',
  since: 'Added',
  active: 'Active',
  inactive: 'Deactivated',
  actionsFor: 'Actions for {{name}}',
  history: 'See their actions',
  may: {
    admin: 'Everything, including staff, settings, areas and platform keys.',
    support: 'The live board, orders, chats, applications, captains and shifts.',
    finance: 'Payouts, deposits, ledgers and cash differences.',
  },
  create: { title: 'Add a colleague', password: 'First password', done: 'Added. Pass the password on in private.' },
  change: { title: 'Change name or role', hint: 'A new role holds at once, on every device.' },
  reset: {
    title: 'Set a new password',
    hint: '{{name}} will be signed out on every device.',
    done: 'Set. Pass the password on in private.',
  },
  deactivate: {
    action: 'Deactivate',
    title: 'Deactivate {{name}}?',
    text: 'They are signed out at once. What they did stays in the audit log.',
  },
  activate: 'Activate',
};
