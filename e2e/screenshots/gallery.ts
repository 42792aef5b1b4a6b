// `npm run gallery`: draws every screen and state for review, at each width, theme and text size.
import { test } from '../support/fixtures';
import { toursByName, waitUntilSettled } from '../support/tours';

const outputDirectory = 'gallery';
const viewports = [
  { width: 320, height: 640 },
  { width: 390, height: 844 },
  { width: 1280, height: 800 },
];

/** Scales text as a phone's system setting does. Runs in the page, and a `scale` of 1 undoes it. */
function setFontScale(scale) {
  const elements = [...document.querySelectorAll('[dir=auto], input, textarea')];
  for (const element of elements) {
    Object.assign(element.style, element.unscaledStyle);
    element.unscaledStyle = {
      fontSize: element.style.fontSize,
      lineHeight: element.style.lineHeight,
    };
  }
  for (const element of elements) {
    // react-native-web drops these props, so they are read from React's tree.
    let fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber'))];
    const { allowFontScaling, maxFontSizeMultiplier } = fiber.return.memoizedProps;
    const elementScale =
      allowFontScaling === false ? 1 : Math.min(scale, maxFontSizeMultiplier ?? scale);
    const { fontSize, lineHeight } = getComputedStyle(element);
    element.style.fontSize = `${parseFloat(fontSize) * elementScale}px`;
    element.style.lineHeight = `${parseFloat(lineHeight) * elementScale}px`;
  }
}

for (const viewport of viewports) {
  for (const [tourName, runTour] of Object.entries(toursByName)) {
    test(`${tourName} at ${viewport.width} px`, async ({ openApp, server }) => {
      test.setTimeout(600_000);
      const openSizedApp = (member, path) => openApp(member, path, { viewport });

      await runTour({ openApp: openSizedApp, server }, async (page, screenName, options) => {
        await waitUntilSettled(page, options);
        for (const fontScale of [1, 2]) {
          if (fontScale > 1) await page.evaluate(setFontScale, fontScale);
          for (const colorScheme of ['dark', 'light']) {
            await page.emulateMedia({ colorScheme });
            await page.waitForTimeout(200);
            const variant = `${viewport.width}-${colorScheme}-${fontScale}x`;
            await page.screenshot({
              path: `${outputDirectory}/${variant}/${tourName}-${screenName}.png`,
            });
          }
        }
        await page.evaluate(setFontScale, 1);
      });
    });
  }
}
