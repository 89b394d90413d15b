import { expect } from '@playwright/test';
import type { Phone } from './Phone';

// What people do on their phones.

export async function openKey(phone: Phone, label = 'Beach flat') {
  await phone.press(new RegExp(`^${label}.*KG-`));
  await phone.isOn(label);
}

export async function enterCredentials(phone: Phone, email, password) {
  await phone.field('E-mail').fill(email);
  await phone.field('Password').fill(password);
}

/** Submits New access code, and reads the code and any return code off the screen. */
export async function createCode(phone: Phone) {
  await phone.press('Create code');
  await phone.sees('works once');
  return phone.text(/^[2-9A-Z]{4}\s[2-9A-Z]{4}$/).allTextContents();
}

export async function enterCode(counter: Phone, code) {
  await counter.field('Visitor’s code').fill(code);
  await counter.press('Check code');
}

export async function check(counter: Phone, fobCode, code) {
  await counter.scan(fobCode);
  await enterCode(counter, code);
}

export async function expectVerdict(counter: Phone, words) {
  await expect(
    counter.role('alert').getByText(words, { exact: true }),
  ).toBeVisible();
}
