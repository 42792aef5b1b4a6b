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
  // react-native-web drops the props that limit scaling, so they are read from React's tree.
  function getMaxScale(element) {
    let fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber'))];
    while (fiber && !('maxFontSizeMultiplier' in Object(fiber.memoizedProps))) fiber = fiber.return;
    const { allowFontScaling, maxFontSizeMultiplier } = fiber?.memoizedProps ?? {};
    return allowFontScaling === false ? 1 : (maxFontSizeMultiplier ?? Infinity);
  }

  // The public pages are plain HTML, sized in rem.
  document.documentElement.style.fontSize = `${scale * 100}%`;
  for (const element of document.querySelectorAll('[dir=auto], [dir=auto] span, input, textarea')) {
    Object.assign(element.style, element.unscaledStyle);
    element.unscaledStyle = {
      fontSize: element.style.fontSize,
      lineHeight: element.style.lineHeight,
    };
    if (scale === 1) continue;
    const elementScale = Math.min(scale, getMaxScale(element));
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
