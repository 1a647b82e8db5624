import { z } from 'zod';
import { withoutHidden } from './links';

const PHONE_NUMBER = /^(\(?\+)?[\d\s().\-/*#,;]+$/;
const EMAIL_ADDRESS = /^[^\s@,;:<>]+@[^\s@,;:<>]+\.[^\s@,;:<>.]+$/;

const isPhoneNumber = (text) => PHONE_NUMBER.test(text) && /\d/.test(text);

/** A number as a dialler wants it: without spacing, or the (0) that is not dialled from abroad. */
export const dialString = (number) =>
  number
    .replace(/[\s/]/g, '')
    .replace(/^\((\+\d+)\)/, '$1')
    .replace(/^(\+\d+)\(0\)/, '$1');

export const trimmedText = z.string().trim();

/** A number or address, which may have been copied from a page or another app. */
export const pastedText = z.string().overwrite(withoutHidden).trim();

export const optionalPhoneNumber = pastedText
  .overwrite((text) => text.replace(/[\u2010-\u2015]/g, '-'))
  .refine((text) => !text || isPhoneNumber(text), 'Use digits, with + before a country code');

export const phoneNumber = optionalPhoneNumber.min(1, 'Enter a phone number');

export const optionalEmailAddresses = pastedText.refine(
  (text) => !text || text.split(',').every((address) => EMAIL_ADDRESS.test(address.trim())),
  'Use an address like name@example.com',
);
