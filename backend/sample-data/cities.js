// Everyone here is invented. In each city the first locality is the centre, and the others lie around it.
// The last of `hirers` runs the `business`.
// `kinds` names one entry of cooks.js for each of `cooks`, in order.

const SMALLER_CITY = [
  'daily',
  'daily',
  'party',
  'cafe',
  'caterer',
  'fullTime',
  'dailyAndParty',
  'hotel',
  'bigCaterer',
];

const list = (text) => text.split(/,\s+/);

export const CITIES = [
  {
    name: 'Bengaluru',
    localities: list(
      'Indiranagar, Ulsoor, Domlur, Jeevan Bima Nagar, CV Raman Nagar, Frazer Town, Koramangala',
    ),
    cuisines: ['south_indian', 'karnataka', 'udupi', 'tamil', 'andhra', 'north_indian', 'kerala'],
    language: 'kannada',
    hirers: list('Asha Rao, Nikhil Shetty, Divya Menon, Arjun Hegde, Sana Qureshi'),
    business: 'Rain Tree Café',
    cooks: list(`Lakshmi Iyer, Ramesh Yadav, Meena Shah, Joseph Paul, Anil Kumar, Farida Begum, Sunita Devi,
      Vikram Negi, Girish Bhat, Manjula Gowda, Savitha Naik, Imran Pasha, Tenzin Dolma, Prakash Adiga, Geetha Reddy,
      Babulal Jena, Mary Thomas, Rohan D'Souza, Shobha Kamath, Kavitha Murthy`),
    kinds: [...SMALLER_CITY, ...SMALLER_CITY, 'daily', 'dailyAndParty'],
  },
  {
    name: 'Mumbai',
    localities: list('Andheri West, Versova, Juhu, Jogeshwari West, Vile Parle West'),
    cuisines: ['maharashtrian', 'gujarati', 'konkani', 'north_indian', 'chaat', 'goan'],
    language: 'marathi',
    hirers: list('Neha Kulkarni, Farhan Merchant, Sheetal More, Priya Desai'),
    business: 'Sea Breeze Bistro',
    cooks: list(`Sangeeta Pawar, Mangal Jadhav, Hansa Mehta, Kevin Fernandes, Jayesh Thakkar, Ramdas Sawant,
      Rukhsana Shaikh, Aditya Naik, Bhanwar Purohit`),
    kinds: SMALLER_CITY,
  },
  {
    name: 'Delhi',
    localities: list('Hauz Khas, Malviya Nagar, South Extension, Greater Kailash, Lajpat Nagar'),
    cuisines: ['north_indian', 'punjabi', 'mughlai', 'tandoor', 'chaat', 'awadhi'],
    language: 'punjabi',
    hirers: list('Ritu Malhotra, Karan Sethi, Meher Gill, Zoya Ansari'),
    business: 'The Courtyard Kitchen',
    cooks:
      list(`सुनीता रावत, Kamla Bisht, Harpreet Kaur, Deepak Thapa, Naresh Gupta, Mohan Singh, Shabnam Khatoon,
      Rajat Kapoor, Saleem Qureshi`),
    kinds: SMALLER_CITY,
  },
  {
    name: 'Hyderabad',
    localities: list('Madhapur, Kondapur, Jubilee Hills, Gachibowli'),
    cuisines: ['hyderabadi', 'andhra', 'biryani', 'south_indian', 'north_indian'],
    language: 'telugu',
    hirers: list('Swathi Reddy, Abdul Rahman, Lavanya Rao, Kiran Varma'),
    business: 'Deccan Table',
    cooks:
      list(`Padma Goud, Anitha Rao, Nasreen Sultana, Sandeep Raju, Venkat Naidu, Yadamma Mudiraj, Bhavani Devi,
      Praveen Chary, Yousuf Ali`),
    kinds: SMALLER_CITY,
  },
  {
    name: 'Chennai',
    localities: list('Adyar, Besant Nagar, RA Puram, Mylapore, Velachery'),
    cuisines: ['tamil', 'chettinad', 'south_indian', 'kerala', 'sweets'],
    language: 'tamil',
    hirers: list('Janani Raman, Suresh Babu, Deepa Krishnan, Anita George'),
    business: 'Marina House Hotel',
    cooks:
      list(`K. Selvi, Vasanthi Murugan, Revathi Sekar, Antony Raj, S. Ganesan, Malar Kannan, Fathima Beevi,
      Karthik Velu, R. Natarajan`),
    kinds: SMALLER_CITY,
  },
  {
    name: 'Kolkata',
    localities: list('Ballygunge, Kalighat, Park Circus, Kasba, Jodhpur Park'),
    cuisines: ['bengali', 'odia', 'mughlai', 'sweets', 'north_indian'],
    language: 'bengali',
    hirers: list('Moumita Sen, Anirban Ghosh, Ishita Roy, Pooja Agarwal'),
    business: 'Adda Corner',
    cooks: list(`Malati Das, Shefali Mondal, Rina Saha, Peter Gomes, Tapan Pal, Gopal Sahoo, Anjali Halder,
      Sourav Dutta, Bimal Maity`),
    kinds: SMALLER_CITY,
  },
];
