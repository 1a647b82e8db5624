import { z } from 'zod';

const PHONE_NUMBER = /^\+?[\d\s().\-/*#,;]+$/;
const EMAIL_ADDRESS = /^[^\s@,;]+@[^\s@,;]+\.[^\s@,;.]+$/;

export const isPhoneNumber = (text) => PHONE_NUMBER.test(text) && /\d/.test(text);

/** A number as a dialler wants it, without the spacing that people add. */
export const dialString = (number) => number.replace(/[\s/]/g, '');

export const trimmedText = z.string().trim();

export const optionalPhoneNumber = trimmedText.refine(
  (text) => !text || isPhoneNumber(text),
  'Use digits, with + before a country code',
);

export const phoneNumber = optionalPhoneNumber.min(1, 'Enter a phone number');

export const optionalEmailAddresses = trimmedText.refine(
  (text) => !text || text.split(',').every((address) => EMAIL_ADDRESS.test(address.trim())),
  'Use an address like name@example.com',
);
