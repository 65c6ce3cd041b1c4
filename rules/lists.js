// The search index gives each entry a bit by its position, so add to the end and never reorder.

// prettier-ignore
export const CUISINES = [
  'north_indian', 'south_indian', 'punjabi', 'mughlai', 'gujarati', 'rajasthani', 'maharashtrian', 'bengali',
  'tamil', 'kerala', 'andhra', 'hyderabadi', 'karnataka', 'udupi', 'chettinad', 'mangalorean', 'goan',
  'konkani', 'awadhi', 'bihari', 'odia', 'assamese', 'north_eastern', 'kashmiri', 'pahadi', 'sindhi', 'parsi',
  'malwa', 'chaat', 'tandoor', 'biryani', 'sweets', 'bakery', 'chinese', 'continental', 'italian', 'thai',
  'mexican', 'middle_eastern', 'diet',
];

// prettier-ignore
export const LANGUAGES = [
  'hindi', 'english', 'bengali', 'marathi', 'telugu', 'tamil', 'gujarati', 'urdu', 'kannada', 'odia',
  'malayalam', 'punjabi', 'assamese', 'maithili', 'bhojpuri', 'nepali', 'konkani', 'kashmiri', 'sindhi',
  'tulu', 'manipuri', 'marwari', 'santali', 'dogri', 'bodo',
];

/** What a professional can say they cook. */
export const COOKED_MENUS = ['veg', 'non_veg', 'jain'];
/** What a hirer can ask for. */
export const MENU_TYPES = [...COOKED_MENUS, 'mixed'];

export const VENUE_TYPES = ['restaurant', 'cafe', 'hotel', 'resort', 'cloud_kitchen', 'canteen'];
/** Junior to senior. */
export const LEVELS = ['commis', 'chef_de_partie', 'sous_chef', 'head_chef', 'executive_chef'];
export const WORK_TYPES = ['part_time', 'full_time'];
export const MEALS = ['breakfast', 'lunch', 'dinner'];
export const OCCASIONS = ['birthday', 'get_together', 'puja', 'festival', 'wedding', 'office', 'other'];
export const SERVICE_STYLES = ['buffet', 'seated', 'boxed'];

export const SEARCH_RADII_KM = [2, 5, 10, 25];
export const SEARCH_SORTS = ['distance', 'rating', 'rate', 'experience'];
