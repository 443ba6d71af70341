import { expect, expectAccessible, field, openApp, tap, test } from '../fixtures';
import { inSheet, unitButton } from './steps';

/** Text that is drawn past either edge of the screen, outside any strip that scrolls sideways. */
function textOffScreen(page) {
  return page.evaluate(() =>
    [...document.querySelectorAll('[dir=auto], input')]
      .filter((node) => node.checkVisibility() && !node.closest('[aria-label=Filters]'))
      .filter((node) => {
        const { left, right } = node.getBoundingClientRect();
        return left < 0 || right > innerWidth;
      })
      .map((node) => node.textContent)
  );
}

for (const width of [320, 390]) {
  test.describe(`at ${width} points wide`, () => {
    test.use({ viewport: { width, height: width === 320 ? 640 : 844 } });

    async function check(page, name: string) {
      await expectAccessible(page, `${name}-${width}`);
      expect(await textOffScreen(page)).toEqual([]);
    }
    async function addProperty(page, name: string) {
      await openApp(page);
      await tap(page, 'Add property');
      await field(page, 'Name').fill(name);
      await tap(page, 'Save');
    }

    test('a house of rooms is entered in Devanagari', async ({ landlord: { page } }) => {
      await addProperty(page, 'शान्ति निवास, नयाँ बानेश्वर');
      await tap(page, /^Rooms/);
      await tap(page, 'Own', 'radio');
      await field(page, 'Starts with').fill('कोठा');
      await field(page, 'First number').fill('१');
      await field(page, 'Rent per month').fill('रु. ४,५००');
      await check(page, 'rooms-plan');
      await tap(page, 'Create 6 units');
      await tap(page, 'Dismiss');
      await tap(page, 'Actions for Ground');
      await tap(page, 'Rename floor');
      await field(page, 'Floor name').fill('भुइँ तल्ला (सडकपट्टि)');
      await tap(page, 'Rename');
      await unitButton(page, 'कोठा २').click();
      await tap(page, 'Assign tenant');
      await field(page, 'Name').fill('श्रीमती सरस्वती कुमारी अधिकारी');
      await tap(page, 'Save');
      await expect(page.getByRole('button', { name: 'End tenancy' })).toBeVisible();
      await tap(page, 'Back');
      await check(page, 'rooms-list');
      await tap(page, 'Building view', 'radio');
      await check(page, 'rooms-building');
    });

    test('a market with long names and large rents is entered', async ({ landlord: { page } }) => {
      const label = 'Corner showroom facing the main road 1';
      await addProperty(
        page,
        'The Old Municipal Wholesale Vegetable and Dry Goods Market, East Wing'
      );
      await tap(page, 'Add unit');
      await field(page, 'Label').fill(label);
      await tap(page, 'Shutter', 'radio');
      await tap(page, 'Metered', 'radio');
      await tap(page, 'Quarterly', 'radio');
      await field(page, 'Base per quarter').fill('1,25,00,000');
      await field(page, 'Rate per unit').fill('10.3424');
      await check(page, 'market-editor');
      await tap(page, 'Save');
      await expect(unitButton(page, label)).toBeVisible();
      await check(page, 'market-list');
      await unitButton(page, label).click();
      await check(page, 'market-unit');
      await tap(page, 'Change rent');
      await tap(page, 'By percent', 'radio');
      await field(page, 'Raise by').fill('7.5');
      await check(page, 'market-raise');
      await inSheet(page, 'Save change');
      await expect(page.getByText('₹1,34,37,500.00')).toBeVisible();
    });

    test('a tower with basements is entered', async ({ landlord: { page } }) => {
      await addProperty(page, 'Skyline');
      await tap(page, 'Add many');
      await field(page, 'From floor').fill('-2');
      await field(page, 'To floor').fill('14');
      await field(page, 'Per floor').fill('12');
      await field(page, 'Rent per month').fill('32,000');
      await page.getByRole('figure').scrollIntoViewIfNeeded();
      await check(page, 'tower-plan');
      await tap(page, 'Create 204 units');
      await tap(page, 'Building view', 'radio');
      await expect(unitButton(page, '1401')).toBeVisible();
      await check(page, 'tower-building');
    });
  });
}
