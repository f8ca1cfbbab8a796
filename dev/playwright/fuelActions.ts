import type { Page } from '@playwright/test';
import { fillField } from './appActions';

const PRICE_BY_NAME = {
  Sinter: 110,
  Pellet: 150,
  'Lump ore': 105,
  Coke: 330,
  Limestone: 25,
  Dolomite: 30,
  Quartzite: 20,
  'Injected coal': 180,
};

const PERIOD_VALUES_BY_LABEL = {
  'Coke rate': ['378', '409'],
  'Injected coal': ['155', '142'],
  'Blast temperature': ['1190', '1140'],
  'Blast humidity': ['22', '16'],
  'Hot metal Si': ['0.52', '0.66'],
  'Slag rate': ['335', '352'],
  'Coke ash': ['12.1', '12.9'],
  'CO utilisation': ['47.2', '46.1'],
};

/** On the prices screen of the sample furnace, enters every price, multiplied by `factor`. */
export async function fillPrices(page: Page, factor = 1): Promise<void> {
  for (const [name, price] of Object.entries(PRICE_BY_NAME))
    await fillField(page, `${name} price`, String(price * factor));
}

/** On the comparison screen, enters two periods. */
export async function fillPeriods(page: Page): Promise<void> {
  for (const [label, [baseText, comparedText]] of Object.entries(PERIOD_VALUES_BY_LABEL)) {
    await fillField(page, `${label} before`, baseText);
    await fillField(page, `${label} after`, comparedText);
  }
}
