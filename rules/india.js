// A generous outline of India, as [longitude, latitude] pairs. It follows the official borders from a little
// outside, so it takes in every Indian town and a strip of each neighbour. It is a guard, not a map.
// prettier-ignore
const MAINLAND = [
  // Up the west: Kutch, Rajasthan, Punjab, Jammu and Kashmir
  [68.0, 23.4], [68.0, 24.1], [68.7, 24.5], [70.7, 24.6], [70.0, 25.7], [69.3, 26.8], [69.4, 27.4], [70.4, 28.2],
  [71.7, 28.1], [72.8, 29.2], [73.3, 30.1], [73.8, 30.5], [74.42, 31.1], [74.45, 31.9], [74.9, 32.2], [73.4, 32.9],
  [73.2, 34.5], [72.3, 35.9],
  // Across the north: Ladakh, Uttarakhand, then along Nepal
  [72.9, 36.9], [75.0, 37.3], [77.8, 35.8], [79.4, 36.2], [80.6, 35.5], [79.7, 32.7], [79.0, 31.8], [81.2, 30.3],
  [80.6, 29.6], [80.4, 28.95], [81.9, 28.1], [83.4, 27.65], [84.2, 27.7], [85.3, 26.95], [87.9, 26.65], [87.9, 28.1],
  // Sikkim, along Bhutan, Arunachal Pradesh, then down beside Myanmar
  [88.9, 28.3], [89.1, 27.1], [91.7, 27.0], [91.4, 27.9], [94.4, 29.5], [96.3, 29.7], [97.6, 28.3], [97.3, 26.9],
  [95.4, 26.4], [94.9, 25.0], [94.3, 23.7], [93.6, 23.8], [93.3, 22.0], [92.5, 21.8],
  // Around Bangladesh
  [92.1, 23.4], [91.6, 22.8], [91.0, 23.4], [91.2, 24.2], [92.1, 24.6], [92.1, 25.0], [89.7, 25.15], [89.6, 25.85],
  [88.9, 26.1], [88.6, 25.85], [89.15, 25.2], [88.45, 24.7], [88.9, 24.2], [89.2, 22.2], [89.2, 21.4],
  // Down the east coast, round Kanyakumari and up the west coast
  [87.3, 20.6], [86.4, 19.7], [85.2, 19.2], [82.6, 16.8], [82.4, 16.3], [80.5, 15.3], [80.6, 13.2], [80.1, 11.8],
  [80.05, 10.2], [79.4, 9.8], [79.55, 9.05], [78.5, 8.7], [78.1, 8.1], [77.4, 7.85], [76.3, 8.7], [74.6, 12.6],
  [73.0, 16.3], [72.5, 19.3], [72.5, 20.6], [70.7, 20.5], [68.7, 22.2],
];

// prettier-ignore
const ISLANDS = [
  [[92.1, 10.3], [92.3, 13.9], [94.5, 13.7], [94.1, 6.6], [93.4, 6.6], [92.5, 9.0]], // Andaman and Nicobar
  [[71.6, 12.5], [73.0, 12.0], [73.9, 11.0], [73.9, 9.9], [73.3, 8.1], [72.8, 8.1], [72.0, 10.0]], // Lakshadweep
];

/** A line due east from a point inside an outline crosses its edges an odd number of times. */
function encloses(outline, { lat, lng }) {
  const crossed = outline.filter(([lngA, latA], index) => {
    const [lngB, latB] = outline[(index + 1) % outline.length];
    return latA > lat !== latB > lat && lng < lngA + ((lat - latA) / (latB - latA)) * (lngB - lngA);
  });
  return crossed.length % 2 === 1;
}

export const isInIndia = (point) => [MAINLAND, ...ISLANDS].some((outline) => encloses(outline, point));
