import { expect } from './fixtures';
import { newAdministrator } from '../../support/office';

/** A browser on the server's pages, with the things that a person can do there. */
export function deskAt(page, server) {
  const control = (name) =>
    page
      .getByRole('button', { name, exact: true })
      .or(page.getByRole('link', { name, exact: true }))
      .or(page.locator('summary').getByText(name, { exact: true }));

  const desk = {
    page,
    open: (path) => page.goto(server.url + path),
    click: (name) => control(name).first().click(),
    fill: (label, value) =>
      page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(value),
    async see(...texts) {
      for (const text of texts) await expect(page.getByText(text).first()).toBeVisible();
    },
    async signIn() {
      const email = await newAdministrator(server, 'ufficio@example.com');
      await desk.open('/office');
      await desk.fill('Email', email);
      await desk.click('Send code');
      await desk.see('a code is on its way');
      await desk.fill('Six-digit code', await server.town.lastCode(email));
      await desk.click('Sign in');
      await desk.see('Needs attention');
    },
  };
  return desk;
}
