import type { Locator, Page } from '@playwright/test';

export function getButton(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true });
}

/** Opens the app and signs in. */
export async function signIn(page: Page, login: { email: string; password: string }) {
  await page.goto('');
  await page.getByLabel('E-mail', { exact: true }).fill(login.email);
  await page.getByLabel('Password', { exact: true }).fill(login.password);
  await getButton(page, 'Sign in').click();
  await page.getByRole('tab', { name: 'Machines' }).waitFor();
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

/** Opens a machine from the Machines tab. */
export async function openMachine(page: Page, name: string, tabName = 'Dashboard') {
  await page.getByRole('button', { name: new RegExp(`^${name}, (Desktop|Laptop)`) }).click();
  await openTab(page, tabName);
}
