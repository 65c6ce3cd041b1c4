import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isInIndia } from './india.js';

const INSIDE = {
  'Indira Point': [6.75, 93.83],
  'Port Blair': [11.62, 92.73],
  Minicoy: [8.28, 73.05],
  Kavaratti: [10.57, 72.64],
  Kanyakumari: [8.08, 77.55],
  Dhanushkodi: [9.15, 79.45],
  Koteshwar: [23.69, 68.53],
  Attari: [31.6, 74.6],
  Gilgit: [35.92, 74.31],
  'Aksai Chin': [35.2, 79.5],
  Gangtok: [27.33, 88.61],
  Tawang: [27.59, 91.87],
  Kibithu: [28.28, 97.02],
  Agartala: [23.83, 91.28],
};

const OUTSIDE = {
  Kathmandu: [27.72, 85.32],
  Thimphu: [27.47, 89.64],
  Dhaka: [23.81, 90.41],
  Colombo: [6.93, 79.86],
  Jaffna: [9.66, 80.03],
  Lahore: [31.55, 74.34],
  Islamabad: [33.69, 73.05],
  Karachi: [24.86, 67.01],
  Yangon: [16.84, 96.17],
  Lhasa: [29.65, 91.12],
  'the Bay of Bengal': [15, 87],
  'the Arabian Sea': [17, 70],
  'Bengaluru with its coordinates swapped': [77.59, 12.97],
  'a missing point': [undefined, undefined],
};

const accepted = (places) =>
  Object.keys(places).filter((name) => isInIndia({ lat: places[name][0], lng: places[name][1] }));

test('India takes in its islands and everything up to its official borders', () => {
  assert.deepEqual(accepted(INSIDE), Object.keys(INSIDE));
});

test('neighbouring cities and the open sea are outside India', () => {
  assert.deepEqual(accepted(OUTSIDE), []);
});
