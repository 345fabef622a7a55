import { LARGE_TEXT, showOn } from './support/inspect';
import { layoutFaults } from './support/layout-faults';
import { expect, test } from './support/test';

test('text follows the font size that she set in her browser', async ({ page }) => {
  await page.goto('/');
  const text = page.getByText('Tell me a little about you');
  await expect(text).toHaveCSS('font-size', '16px');
  await showOn(page, LARGE_TEXT);
  await expect(text).toHaveCSS('font-size', '32px');
});

test('the layout check finds small, nameless and unreachable controls, and text that does not fit', async ({
  page,
}) => {
  await page.setContent(`<body style="background: white">
    <button style="width: 43px; height: 44px">Go</button>
    <div tabindex="0"></div>
    <p style="width: 20px; overflow: hidden">Stretching</p>
    <p style="width: 20px; overflow-wrap: anywhere">Endurance</p>
    <button style="position: fixed; top: 100%; width: 44px; height: 44px">Join</button>
    <button style="position: fixed; right: -20px; width: 44px; height: 44px">Next</button>`);
  expect(await page.evaluate(layoutFaults)).toEqual([
    '"Go" is 43 by 44',
    '<div tabindex="0"></div> has no name',
    '"Stretching" overflows',
    '"Endurance" is broken in two',
    '"Join" is outside the window',
    '"Next" is outside the window',
  ]);
});
