import { expect } from '@playwright/test';

import { PASSWORD, readEmailedCode } from './users';

/** Drives the app through roles and labels, as a user would. */
export function createAppDriver(page) {
  const getByRole = (role, name) => page.getByRole(role, { name, exact: true });
  const getText = (text) => page.getByText(text, { exact: true }).filter({ visible: true });
  const pressButton = (name) => getByRole('button', name).click();
  const fillField = (label, text) => getByRole('textbox', label).fill(text);

  async function fillCredentials(email, password) {
    await pressButton('Use a password instead');
    await fillField('E-mail address', email);
    await fillField('Password', password);
  }

  return {
    page,
    getByRole,
    getText,
    pressButton,
    fillField,
    fillCredentials,
    openTab: (name) => getByRole('tab', name).click(),
    selectOption: (name) => getByRole('radio', name).first().click(),
    toggleCheckbox: (name) => getByRole('checkbox', name).last().click(),
    expectText: (text) => expect(getText(text).first()).toBeVisible(),
    expectNoText: (text) => expect(getText(text)).toHaveCount(0),

    async expectButtons(...names) {
      for (const name of names) await expect(getByRole('button', name)).toBeVisible();
    },

    async submitPassword(email, password = PASSWORD) {
      await fillCredentials(email, password);
      await pressButton('Sign in');
    },

    async enterEmailedCode(email) {
      await pressButton('E-mail me a code');
      await getByRole('textbox', '6-digit code').waitFor();
      await fillField('6-digit code', readEmailedCode(email));
    },

    /** `date` is for example "17 June 2024". */
    async pickDate(label, date) {
      const [day, month, year] = date.split(' ');
      for (const name of [
        new RegExp(`^${label}: `),
        /change year$/,
        year,
        month,
        new RegExp(`^${day} ${month.slice(0, 3)} ${year}`),
      ]) {
        await pressButton(name);
      }
    },

    async configureCameraRoll({ access = 'granted', sampleCount = 0, files = [] }) {
      await pressButton('Dev camera roll');
      await getByRole('combobox', 'Photo access').selectOption(access);
      await getByRole('combobox', 'Sample photos').selectOption(String(sampleCount));
      if (files.length > 0) await page.getByLabel('Add JPEGs').setInputFiles(files);
      await expect(page.getByRole('dialog').getByRole('checkbox')).toHaveCount(files.length);
      await pressButton('Back to the app');
    },

    async attachPhotos(files) {
      const fileChooser = page.waitForEvent('filechooser');
      await pressButton('Add photos');
      await (await fileChooser).setFiles(files);
    },

    /** Returns the contents of one of the dev entry's IndexedDB file stores. */
    async readStoredFiles(directoryName) {
      const files = await page.evaluate(async (name) => {
        if (!(await indexedDB.databases()).some((database) => database.name === name)) return [];
        const getResult = (request) =>
          new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
        const database = await getResult(indexedDB.open(name));
        const values = await getResult(database.transaction('files').objectStore('files').getAll());
        return values.map((bytes) => btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join('')));
      }, `grandstamp-${directoryName}`);
      return files.map((base64) => Buffer.from(base64, 'base64'));
    },
  };
}
