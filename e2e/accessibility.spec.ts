import { listViolations } from './support/accessibility';
import { createMember, expect, test } from './support/fixtures';
import { getButton, letterText } from './support/steps';
import { toursByName, waitUntilSettled } from './support/tours';

function listSmallTargets(page) {
  const roles = ['button', 'link', 'tab', 'checkbox', 'radio', 'switch'];
  const selector = [...roles.map((role) => `[role=${role}]`), 'input', 'textarea'].join();
  return page
    .locator(selector)
    .filter({ visible: true })
    .evaluateAll((controls) =>
      controls
        .filter((control) => control.offsetWidth < 44 || control.offsetHeight < 44)
        .map((control) => control.ariaLabel ?? control.textContent),
    );
}

async function focusControl(page, control) {
  await expect(control).toBeVisible();
  for (let pressCount = 0; pressCount < 100; pressCount++) {
    if (await control.evaluate((element) => element === document.activeElement)) return;
    await page.keyboard.press('Tab');
  }
  throw new Error(`the Tab key never reached ${control}`);
}

test.describe('accessibility', { tag: '@a11y' }, () => {
  for (const [tourName, runTour] of Object.entries(toursByName)) {
    test(`${tourName} screens pass axe in both themes and have 44-point targets`, async ({
      openApp,
      server,
    }) => {
      test.slow();

      await runTour({ openApp, server }, async (page, screenName, options) => {
        for (const colorScheme of ['dark', 'light']) {
          await page.emulateMedia({ colorScheme });
          await waitUntilSettled(page, options);
          expect.soft(await listViolations(page), `${screenName}, ${colorScheme}`).toEqual([]);
        }
        expect.soft(await listSmallTargets(page), screenName).toEqual([]);
      });
    });
  }

  test('sign-up through a first letter works by keyboard alone', async ({ openApp, server }) => {
    test.slow();
    await createMember(server, { displayName: 'Ben', interests: ['fiction'] });
    const page = await openApp(null);
    const pressKeyOnControl = (control, key = 'Enter') =>
      focusControl(page, control).then(() => page.keyboard.press(key));
    const typeIntoField = (name, text) =>
      focusControl(page, page.getByRole('textbox', { name })).then(() => page.keyboard.type(text));

    await typeIntoField('Email address', 'ada@example.com\n');
    await expect(page.getByLabel('Six-digit code')).toBeFocused();
    await page.keyboard.type(`${server.inbox.listMail()[0].code}\n`);
    await typeIntoField('Day', '4');
    await pressKeyOnControl(getButton(page, /^Month/));
    await pressKeyOnControl(page.getByRole('radio', { name: 'May' }), 'Space');
    await typeIntoField('Year', '1980\n');
    await pressKeyOnControl(getButton(page, /^Yes/));
    await typeIntoField('Name', 'Ada');
    await pressKeyOnControl(getButton(page, /^Country/));
    await typeIntoField('Search', 'peru');
    await pressKeyOnControl(page.getByRole('radio', { name: 'Peru' }), 'Space');
    await pressKeyOnControl(getButton(page, /^Interests/));
    await pressKeyOnControl(page.getByRole('checkbox', { name: 'Fiction', exact: true }), 'Space');
    await page.keyboard.press('Escape');
    await pressKeyOnControl(page.getByRole('checkbox', { name: /I agree/ }), 'Space');
    await pressKeyOnControl(getButton(page, /^Save/));
    await pressKeyOnControl(page.getByRole('link', { name: 'Ben' }));
    await pressKeyOnControl(getButton(page, 'Write a letter'));
    await typeIntoField('Your letter', letterText);
    await page.keyboard.press('Control+Enter');

    await expect(page.getByRole('heading', { name: 'Sealed and sent' })).toBeVisible();
  });

  test('a sheet holds the focus, and returns it on Escape', async ({ openApp, server }) => {
    const page = await openApp(await createMember(server), '/settings');
    await getButton(page, 'Sign out').press('Enter');
    const dialog = page.getByRole('dialog');
    await expect(dialog).toBeVisible();

    for (let pressCount = 0; pressCount < 6; pressCount++) {
      await page.keyboard.press('Tab');
      await expect(dialog.locator(':focus')).toHaveCount(1);
    }
    await page.keyboard.press('Escape');

    await expect(getButton(page, 'Sign out')).toBeFocused();
  });
});
