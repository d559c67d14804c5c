export const money = {
  note: 'Note for the captain',
  noteHint: 'The captain reads this word for word.',
  after: {
    owes: 'The captain will owe {{amount}}.',
    even: 'The captain will owe nothing.',
    holds: 'The captain will have {{amount}}, and can ask for a transfer of it.',
  },
  deposit: {
    title: 'Record a deposit',
    hint: 'Cash that the captain has handed in. Check the amount against the receipt.',
    done: 'The deposit is in the wallet',
    receipt: 'Receipt number',
    aboveDebt: '{{amount}} is more than the {{owed}} that the captain owes',
    confirm: 'Record {{amount}}',
  },
  reverse: {
    action: 'Reverse',
    title: 'Reverse the deposit of {{amount}}',
    hint: 'A transfer of this money that is not yet in a batch is stopped and added back. The receipt number can then be used again.',
    done: 'The deposit is reversed',
    reversed: 'Reversed',
  },
  correction: {
    action: 'Correct pay',
    title: 'Correct the wallet of {{name}}',
    hint: 'This adds a row to the ledger, with no commission. Earlier rows stay as they are.',
    done: 'The correction is in the wallet',
    directions: { add: 'Add to the wallet', take: 'Take from it' },
    type: 'It counts as',
    types: { earning: 'Trip pay', bonus: 'A bonus', cash_adjust: 'Cash, which is not earnings' },
    large: { add: 'Give {{amount}} to {{name}}?', take: 'Take {{amount}} from {{name}}?' },
  },
};
