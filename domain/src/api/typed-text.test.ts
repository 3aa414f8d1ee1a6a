import { emailedCodeSchema, emailSchema } from './auth.ts';
import { joinCodeSchema } from './families.ts';

describe.each([
  { name: 'an address', schema: emailSchema, typed: ' Ｍｕｍ＠example．com ', meant: 'mum@example.com' },
  { name: 'an emailed code', schema: emailedCodeSchema, typed: '１２３-４５６', meant: '123456' },
  { name: 'a join code', schema: joinCodeSchema, typed: 'ａｂｃ ２３４', meant: 'ABC234' },
])('$name', ({ schema, typed, meant }) => {
  test('may be typed on a Chinese keyboard', () => {
    expect(schema.parse(typed)).toBe(meant);
  });

  test('that is far too long is refused before the costly step of normalising it', () => {
    const normalize = vi.spyOn(String.prototype, 'normalize');
    onTestFinished(() => normalize.mockRestore());

    const { success } = schema.safeParse('\u0301\u0316'.repeat(1_000));

    expect([success, normalize.mock.calls.length]).toEqual([false, 0]);
  });
});
