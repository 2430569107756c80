import { expect, test } from '@jest/globals';
import { assert, constantFrom, integer, property } from 'fast-check';

import { parseTimeOfDay, toLocalDateTime, toTimestamp } from '@/entities';

import { PROPERTY_OPTIONS } from '../support/builders';

test('an evening game in Boston is on the previous day to its UTC date', () => {
  expect(toLocalDateTime(Date.parse('2024-06-18T00:30:00Z'), 'America/New_York')).toEqual({
    date: '2024-06-17',
    time: '20:30',
  });
});

test('midnight is hour 00', () => {
  expect(toLocalDateTime(Date.parse('2024-01-05T00:10:00Z'), 'Europe/London').time).toBe('00:10');
});

test('toTimestamp inverts toLocalDateTime', () => {
  const timeZones = constantFrom(
    'America/Los_Angeles',
    'Europe/London',
    'Asia/Kolkata',
    'Australia/Melbourne',
  );
  const check = (timestamp, timeZone) => {
    const local = toLocalDateTime(timestamp, timeZone);
    expect(toLocalDateTime(toTimestamp(local.date, local.time, timeZone), timeZone)).toEqual(local);
  };
  assert(property(integer({ min: 0, max: Date.UTC(2035, 0) }), timeZones, check), PROPERTY_OPTIONS);
});

test.each([
  ['19:30', '19:30'],
  ['7.30 PM', '19:30'],
  ['1930', '19:30'],
  ['730p.m.', '19:30'],
  ['3pm', '15:00'],
  ['12 am', '00:00'],
  ['12pm', '12:00'],
  ['7.45', undefined],
  ['07:45', '07:45'],
  ['13pm', undefined],
  ['7:75', undefined],
  ['evening', undefined],
])('parseTimeOfDay("%s") is %s', (text, expected) => {
  expect(parseTimeOfDay(text)).toBe(expected);
});
