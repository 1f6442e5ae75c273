import ICAL from 'ical.js';
import { calendarEvents } from '@/core/month/dueCalendar';
import { nextPayday } from '@/core/month/payments';
import { remindersFor } from '@/core/month/reminders';
import { parseTypedShare } from '@/core/share';
import { updateCategory } from '@/storage/categories';
import { readHome } from '@/storage/ledgers';
import { markPaid } from '@/storage/payments';
import { updateProfile } from '@/storage/profiles';
import { textFor } from '@/text';
import { monthMessage } from '@/text/share';
import { calendarFile } from '@/transfer/calendar';
import { editBill, openHousehold } from '../support/household';

const text = textFor('en');
let home;

beforeEach(async () => {
  home = await openHousehold('2027-01-08');
  await home.addMonths('Dues', '2026-10', [20_000, 20_000, 20_000]);
  await home.addMonths('Internet', '2026-10', [3500, 3500, 3500]);
  await home.addMonths('Phone', '2026-10', [2000, 2000, 2000]);
  await home.addMonths('Water', '2026-10', [3000, 3600, 3000]);
});

async function setDueDays() {
  for (const [name, dueDay] of Object.entries({ Dues: 27, Internet: 12, Phone: 20 })) {
    await home.change(name, () => ({ dueDay }));
  }
}
const setProfile = (changes) => home.store.write(updateProfile, home.profileId, changes);
const listed = (rows) => rows.map(({ category, date }) => `${category.name} ${date}`);

test('a home with no due day has nothing to pay, and its bills are paid as they are entered', async () => {
  expect((await home.oneTap()).map(({ isUnpaid, date }) => [isUnpaid, date])).toEqual(
    Array(3).fill([false, null]),
  );
  expect(await home.payments()).toBeNull();
});

describe('bills that are entered before their due days', () => {
  let entered;
  beforeEach(async () => {
    await setDueDays();
    entered = await home.oneTap();
  });

  test('stay to pay by date, with their reminders', async () => {
    expect(listed((await home.payments()).toPay)).toEqual([
      'Internet 2027-01-12',
      'Phone 2027-01-20',
      'Dues 2027-01-27',
      'Water null',
    ]);
    const reminders = remindersFor(await home.forecast(), { period: '2027-01', day: 8, hour: 12 });
    expect(reminders.slice(0, 3).map(({ at }) => at.day)).toEqual([10, 18, 25]);
  });

  test('are paid by a tap, which can be undone and moves no forecast', async () => {
    const { snapshots } = await home.dump();
    const dues = entered.find(({ amountMinor }) => amountMinor === 20_000);
    const takeBack = await home.undoable(markPaid, [dues.id]);
    expect(await home.payments()).toMatchObject({ paidMinor: 20_000, toPayMinor: 5500 + 3200 });
    await takeBack();
    expect(await home.payments()).toMatchObject({ paidMinor: 0, paid: [] });
    expect((await home.dump()).snapshots).toEqual(snapshots);
  });

  test('are overdue from the next day, and still in a later month', async () => {
    const lateness = async () => (await home.payments()).overdue.map(({ daysLate }) => daysLate);
    await home.openOn('2027-01-12');
    expect(await lateness()).toEqual([]);
    await home.openOn('2027-02-02');
    expect(await lateness()).toEqual([21, 13, 6]);
  });

  test('pay themselves on the day if they are set to, and stay paid when that is ended', async () => {
    await home.change('Internet', () => ({ paysItself: true }));
    await home.openOn('2027-01-11');
    expect((await home.payments()).paid).toEqual([]);
    await home.openOn('2027-01-12');
    await home.change('Internet', () => ({ paysItself: false }));
    expect(listed((await home.payments()).paid)).toEqual(['Internet 2027-01-12']);
  });

  test('take their day along to another month', async () => {
    const [bill] = entered;
    const moved = await home.store.write(editBill, bill, {
      period: '2026-09',
      date: undefined,
    });
    expect(moved.date).toBe(`2026-09-${bill.date.slice(8)}`);
  });
});

test('a bill that is entered on its due day is paid', async () => {
  await setDueDays();
  await home.openOn('2027-01-20');
  await home.oneTap();
  expect(listed((await home.payments()).paid)).toEqual(['Internet 2027-01-12', 'Phone 2027-01-20']);
});

describe('payday', () => {
  test.each([
    [25, '2027-01-24', '2027-01-25'],
    [25, '2027-01-25', '2027-02-25'],
    [31, '2027-01-31', '2027-02-28'],
  ])('on the %ith, seen from %s, is %s', (day, today, next) => {
    expect(nextPayday(day, today)).toBe(next);
  });

  test('needs what is due before it, and a bill that may come on any day', async () => {
    await setDueDays();
    await setProfile({ payday: 20 });
    const { toPay, toPayMinor, afterPayday } = await home.payments();
    expect([listed(toPay), toPayMinor]).toEqual([['Internet 2027-01-12', 'Water null'], 6700]);
    expect(listed(afterPayday)).toEqual(['Phone 2027-01-20', 'Dues 2027-01-27']);
  });

  test('in the next month needs that month’s early bills too', async () => {
    await setDueDays();
    await setProfile({ payday: 15 });
    await home.openOn('2027-01-21');
    await home.oneTap();
    await home.add('Water', '2027-01', 3100);
    expect(listed((await home.payments()).toPay)).toEqual([
      'Dues 2027-01-27',
      'Internet 2027-02-12',
    ]);
  });
});

describe('the calendar file', () => {
  async function shared(day, sent) {
    await home.openOn(day);
    const events = calendarEvents(await home.forecast(), day, {}, sent);
    const { content } = calendarFile(events, { text, moment: new Date(`${day}T12:00`) });
    const parsed = new ICAL.Component(ICAL.parse(content))
      .getAllSubcomponents('vevent')
      .map((component) => {
        const { uid, summary, sequence, startDate, endDate } = new ICAL.Event(component);
        const status = component.getFirstPropertyValue('status');
        return { uid, summary, sequence, status, days: `${startDate} ${endDate}` };
      });
    return { events, parsed };
  }

  test('has a whole day for each coming bill, and a name stays text', async () => {
    await setDueDays();
    const name = 'Net; a,b\\n END:VEVENT ğ';
    await home.store.write(updateCategory, (await home.category('Internet')).id, { name });
    const { parsed } = await shared('2027-01-08');
    expect(new Set(parsed.map(({ uid }) => uid)).size).toBe(39);
    expect(parsed[0]).toMatchObject({ summary: `${name}: $35.00`, days: '2027-01-12 2027-01-13' });
  });

  test('updates the first: an event keeps its id, and one that is no longer due is cancelled', async () => {
    await setDueDays();
    const first = await shared('2027-01-08');
    await home.change('Internet', () => ({ dueDay: 14 }));
    await home.change('Phone', () => ({ kind: 'stopped' }));
    await home.add('Internet', '2027-01', 3600, { isUnpaid: true, date: '2027-01-14' });
    const { parsed } = await shared('2027-01-09', first.events);
    const uidsOf = (events) => events.map(({ uid }) => uid).sort();
    expect(uidsOf(parsed)).toEqual(uidsOf(first.parsed));
    expect(parsed[0]).toMatchObject({
      uid: first.parsed[0].uid,
      summary: 'Internet: $36.00',
      days: '2027-01-14 2027-01-15',
    });
    expect(parsed[0].sequence).toBeGreaterThan(first.parsed[0].sequence);
    expect(parsed.filter(({ status }) => status === 'CANCELLED')).toHaveLength(13);
  });
});

describe('a shared home', () => {
  async function message(share) {
    await setProfile({ share });
    const { profile } = await home.store.read(readHome, home.profileId);
    return monthMessage(await home.overview(), profile, text).split('\n');
  }

  test('sends its month as a line for each bill, and says what is only expected', async () => {
    expect(await message({ part: 1, of: 3 })).toEqual([
      'Home, January 2027',
      'Water: about $32',
      'Internet: $35.00',
      'Dues: $200.00',
      'Phone: $20.00',
      'Total: about $287',
      'Each of 3: about $96',
    ]);
  });

  test('by a percent gives two parts that make the total', async () => {
    await home.add('Water', '2027-01', 3001);
    expect((await message(parseTypedShare('37,5', 'tr').share)).slice(-3)).toEqual([
      'Total: $285.01',
      'My share (37.5%): $106.88',
      'The rest: $178.13',
    ]);
  });

  test.each(['0', '100', '-5', 'half'])('cannot be %s percent', (typed) => {
    expect(parseTypedShare(typed, 'en')).toEqual({ fault: 'invalid' });
  });
});
