// Today's name, then the older or everyday ones. The source data predates several of these changes.
const TOWNS = [
  ['Bengaluru', 'Bangalore', 'Blr'],
  ['Mumbai', 'Bombay'],
  ['Chennai', 'Madras'],
  ['Kolkata', 'Calcutta'],
  ['Delhi', 'New Delhi', 'Dilli', 'NCR'],
  ['Hyderabad', 'Hyd'],
  ['Pune', 'Poona'],
  ['Gurugram', 'Gurgaon'],
  ['Kochi', 'Cochin'],
  ['Vadodara', 'Baroda'],
  ['Visakhapatnam', 'Vizag'],
  ['Thiruvananthapuram', 'Trivandrum'],
  ['Tiruchirappalli', 'Trichy'],
  ['Kozhikode', 'Calicut'],
  ['Puducherry', 'Pondicherry'],
  ['Prayagraj', 'Allahabad'],
  ['Varanasi', 'Banaras'],
  ['Mysuru', 'Mysore'],
  ['Mangaluru', 'Mangalore'],
  ['Hubballi', 'Hubli'],
  ['Belagavi', 'Belgaum'],
  ['Kalaburagi', 'Gulbarga'],
  ['Shivamogga', 'Shimoga'],
  ['Ballari', 'Bellary'],
  ['Tumakuru', 'Tumkur'],
  ['Howrah', 'Haora'],
  ['Dehradun', 'Dehra Dun'],
  ['Bhubaneswar', 'Bhubaneshwar'],
  ['Rourkela', 'Raurkela'],
  ['Panaji', 'Panjim', 'Goa'],
  ['Ayodhya', 'Ajodhya'],
];

export const currentName = (name) => TOWNS.find((names) => names.includes(name))?.[0] ?? name;

export const otherNames = (name) => TOWNS.find(([current]) => current === name)?.slice(1) ?? [];

const STATES = {
  Pondicherry: 'Puducherry',
  Chattisgarh: 'Chhattisgarh',
  'Daman & Diu': 'Dadra & Nagar Haveli and Daman & Diu',
  'Dadra & Nagar Haveli': 'Dadra & Nagar Haveli and Daman & Diu',
};

/** Telangana and Ladakh are younger than the post-office list, but have PIN ranges of their own. */
export function currentState(state, pin) {
  if (pin.startsWith('50')) return 'Telangana';
  if (pin.startsWith('194')) return 'Ladakh';
  return STATES[state] ?? state;
}
