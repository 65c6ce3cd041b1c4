export const en = {
  no_account: 'No account uses this number or e-mail, so there is nothing to delete.',
  no_deletion_request: 'This account is not being deleted.',
  restore_too_late: 'The time to restore this account has passed. It is being erased.',
  erase_suspended: 'A suspended account cannot be erased early. It will be erased on its date.',
};

export const hi = {
  no_account: 'इस नंबर या ई-मेल से कोई खाता नहीं है, इसलिए मिटाने को कुछ नहीं है।',
  no_deletion_request: 'यह खाता मिटाया नहीं जा रहा है।',
  restore_too_late: 'यह खाता वापस लाने का समय निकल चुका है। इसे मिटाया जा रहा है।',
  erase_suspended: 'रोका गया खाता पहले नहीं मिटाया जा सकता। यह अपनी तारीख़ पर मिटेगा।',
};
