import { pageSetup } from './page-setup.ts';

test('the United States prints on Letter', () => {
  expect(pageSetup('', 'US', 'ios')).toMatchObject({ width: 612, height: 792 });
});

test.each(['GB', 'CN', null])('the region %s prints on A4', (region) => {
  expect(pageSetup('', region, 'ios')).toMatchObject({ width: 595, height: 842 });
});

test('Android gets its margins in the page’s style', () => {
  expect(pageSetup('<p>Log</p>', 'GB', 'android').html).toBe('<p>Log</p><style>@page { margin: 40pt }</style>');
});

test('iOS gets its margins as an option, and the page as it was', () => {
  expect(pageSetup('<p>Log</p>', 'GB', 'ios')).toMatchObject({ html: '<p>Log</p>', margins: { top: 40, left: 40 } });
});
