import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { blamesAccount, looksComplete, maskAccount, parseIban, parseInstapay, spellAccount } from './payoutAccounts.js';
import { debtAgainstLimit } from './payouts.js';

const IBAN = 'EG380019000500000000263180002';

test('an IBAN is read as it is typed or pasted', () => {
  const spellings = [spellAccount(IBAN), `\u200fIBAN: ${IBAN.toLowerCase()} `, 'EG٣٨-٠٠١٩-٠٠٠٥-٠٠٠٠-٠٠٠٠-٢٦٣١-٨٠٠٠-٢'];
  for (const typed of spellings) assert.equal(parseIban(typed), IBAN);
  for (const typed of ['', IBAN.slice(0, -1), `${IBAN}0`, 'GB82WEST12345698765432'])
    assert.equal(parseIban(typed), null);
});

test('any bank code passes with the right checksum, and any one wrong digit fails', () => {
  const digits = fc.array(fc.nat(9), { minLength: 25, maxLength: 25 });
  fc.assert(
    fc.property(digits, fc.nat(24), fc.integer({ min: 1, max: 9 }), (account, place, slip) => {
      const check = String(98n - (BigInt(`${account.join('')}141600`) % 97n)).padStart(2, '0');
      assert.ok(parseIban(`EG${check}${account.join('')}`));
      assert.equal(parseIban(`EG${check}${account.with(place, (account[place] + slip) % 10).join('')}`), null);
    }),
    { seed: 5 },
  );
});

test('an InstaPay address is a name or a mobile number', () => {
  assert.equal(parseInstapay('\u202aAbd-Allah_9@INSTAPAY\u202c'), 'abd-allah_9@instapay');
  assert.equal(parseInstapay('(010) ۱۲۳۴-۵۶۷۸'), '+201012345678');
  for (const typed of ['ahmed', '@instapay', 'أحمد@instapay', '=a@instapay', 'a@instapay.eg']) {
    assert.equal(parseInstapay(typed), null);
  }
});

test('an account is judged only once enough of it is typed', () => {
  assert.deepEqual(['0101234567', 'ahmed@instapa', IBAN.slice(0, -1)].filter(looksComplete), []);
  assert.ok(['013 1234 5678', 'ahmed@gmail.com', IBAN].every(looksComplete));
});

test('a mask hides the middle of every kind of account, however short', () => {
  assert.deepEqual([IBAN, '+201012345678', 'ahmed.ali@instapay', 'al@instapay'].map(maskAccount), [
    'EG38 •••• 0002',
    '010 •••• 5678',
    'ahm••••@instapay',
    'a••••@instapay',
  ]);
});

test('a debt is near the cash limit from three quarters of it, and reaches it at the limit itself', () => {
  const at = (balanceEgp, cashLimitEgp = 2000) => debtAgainstLimit({ balanceEgp, cashLimitEgp });
  const levels = [10, 0, -1499.99, -1500, -1999.99, -2000].map((balance) => at(balance).level);
  assert.deepEqual(levels, ['clear', 'clear', 'owing', 'near', 'near', 'reached']);
  assert.equal(at(-1999.99).roomEgp, 0.01);
  assert.deepEqual(at(-5, 0), { level: 'reached', share: 1, owedEgp: 5, roomEgp: 0 });
});

test('a reason blames the account only when it says so', () => {
  const blaming = ['Account closed', 'INVALID IBAN', 'Beneficiary not found', 'الحساب مقفول', 'رقم المحفظة غير صحيح'];
  assert.deepEqual(
    [...blaming, 'Bank closed today', 'Timeout', 'المحفظة وصلت لحدها', null].filter(blamesAccount),
    blaming,
  );
});

test("a store's hotline is not masked", () => assert.equal(maskAccount('19991'), '19991'));
