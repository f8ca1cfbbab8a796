import path from 'node:path';
import { Eta } from 'eta';

const templates = new Eta({ views: path.join(__dirname, 'templates'), cache: true });

export const HTML_CONTENT_TYPE = 'text/html; charset=utf-8';

/** Returns the HTML of `templates/<templateName>.eta`. Eta escapes each value of `data`. */
export function renderTemplate(templateName: string, data: object): string {
  return templates.render(templateName, data);
}
