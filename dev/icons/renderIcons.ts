import { chromium } from '@playwright/test';
import { LAUNCH_OPTIONS } from '@/dev/playwright/browserOptions';
import { FURNACE_EMBLEM } from '@/lib/charts/furnaceEmblem';
import { renderDrawingSvg } from '@/lib/charts/renderDrawingSvg';
import { DARK_COLORS, LIGHT_COLORS } from '@/lib/display/tokens';

const ICON_COLORS = { ...DARK_COLORS, shell: '#E9EDF1', steel: '#7F8B99' };

/** `heightPct` is the emblem's share of the image. Android crops an adaptive icon to its middle 61 %. */
const IMAGES = [
  {
    name: 'icon',
    size: 1024,
    heightPct: 74,
    colors: ICON_COLORS,
    style: `background: radial-gradient(#212934, ${DARK_COLORS.background})`,
  },
  { name: 'adaptive-icon', size: 1024, heightPct: 50, colors: ICON_COLORS, style: '' },
  { name: 'splash-light', size: 1024, heightPct: 70, colors: LIGHT_COLORS, style: '' },
  { name: 'splash-dark', size: 1024, heightPct: 70, colors: DARK_COLORS, style: '' },
  {
    name: 'notification-icon',
    size: 96,
    heightPct: 92,
    colors: LIGHT_COLORS,
    style: 'filter: brightness(0) invert(1)',
  },
];

/** Renders the app's icons and splash images into `assets/`. */
async function renderIcons(): Promise<void> {
  const browser = await chromium.launch(LAUNCH_OPTIONS);
  for (const { name, size, heightPct, colors, style } of IMAGES) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`<body style="margin: 0; height: 100vh; display: grid; align-content: center; ${style}">
      <div style="height: ${heightPct}vh">${renderDrawingSvg(FURNACE_EMBLEM, colors)}</div></body>`);
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: name !== 'icon' });
  }
  await browser.close();
}

void renderIcons();
