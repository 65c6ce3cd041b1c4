export default {
  applicantCount: { one: '1 आवेदक', other: '%{count} आवेदक' },
  usualRange: 'आसपास %{category} का आम दाम: %{range}',
  guests: { label: 'मेहमान', usual: 'आम संख्या', kept: 'आपका लिखा बना रहेगा।', switch: '%{category} में बदलें' },
  details: {
    venueType: 'काम की जगह',
    level: 'पद',
    workType: 'काम के घंटे',
    meals: 'किस समय का खाना',
    householdSize: 'घर में लोग',
    occasion: 'मौका',
    serviceStyle: 'परोसने का तरीका',
    menuType: 'मेन्यू',
  },
};
