import { Eta } from 'eta';
import { VIEWS_FOLDER } from '../folders.ts';

const html = new Eta({ views: VIEWS_FOLDER, cache: true });
const text = new Eta({ views: VIEWS_FOLDER, cache: true, autoEscape: false, autoTrim: false });

export const renderPage = (name: string, facts: object) => html.render(`pages/${name}`, facts);

/** A mail's two bodies. */
export const renderMail = (name: string, facts: object) => ({
  html: html.render(`mails/${name}.html.eta`, facts),
  text: text.render(`mails/${name}.text.eta`, facts),
});
