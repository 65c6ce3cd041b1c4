export default {
  applicantCount: { one: '1 applicant', other: '%{count} applicants' },
  usualRange: 'Usual nearby for %{category}: %{range}',
  guests: {
    label: 'Guests',
    usual: 'Usual sizes',
    kept: 'What you typed stays.',
    switch: 'Switch to %{category}',
  },
  details: {
    venueType: 'Venue',
    level: 'Level',
    workType: 'Hours',
    meals: 'Meals',
    householdSize: 'People at home',
    occasion: 'Occasion',
    serviceStyle: 'Service',
    menuType: 'Menu',
  },
};
