// Each line of a text is a paragraph. Raise TERMS_VERSION in the rules when the meaning changes.
export default {
  version: 'Version %{version}',
  terms: {
    title: 'Terms',
    service: {
      title: 'What this is',
      text: `%{app} lets households and businesses in India find cooks nearby and hire them directly.
It is not an agency and employs nobody. It takes no commission and handles no payments. Rates are shown for information only.`,
    },
    account: {
      title: 'Your account',
      text: `You must be 18 or over, and give your real name and place.
You sign in with a code sent to your phone or e-mail. Never share that code.`,
    },
    hiring: {
      title: 'Hiring',
      text: `The work, the pay and the hours are agreed between the hirer and the professional. Each is responsible for keeping that agreement and the law, including food safety rules.
Either side can cancel a hire. If a professional leaves once the start date has come, the hire counts as completed and can be reviewed.`,
    },
    checks: {
      title: 'What “ID checked” means',
      text: `A moderator looked at a government ID and approved it for the name on the profile. It is not a police check, or a test of cooking.
All else on a profile, including an FSSAI number, is the professional’s own word.`,
    },
    conduct: {
      title: 'What is not allowed',
      text: `Do not post anything false, abusive, sexual or unlawful, or pictures that are not yours. Do not harass anyone, or turn anyone away for their caste or religion.
You can block a person, and report a person, job, review or message.`,
    },
    reviews: {
      title: 'Reviews',
      text: `A hirer can review a completed hire once, edit the review for %{editDays} days, and delete it at any time.
A moderator may remove a review that breaks these terms.`,
    },
    ending: {
      title: 'Suspension and leaving',
      text: `A moderator may remove content or suspend an account that breaks these terms. If you are suspended you are told why, and can still write to Support, download your data and delete your account.
You can delete your account at any time, in Settings.`,
    },
  },
  privacy: {
    title: 'Privacy',
    held: {
      title: 'What we hold',
      text: `Your phone or e-mail, name, role and chosen location, and when you accepted the terms.
What you add: your profile, photos, jobs, applications, offers, hires, reviews, favourites, blocks, chats, reports and Support tickets. We also hold your notifications, and when you signed in.
We use these only to run the service. Calls are not recorded. Our logs hold no names, contacts, messages or locations.`,
    },
    seen: {
      title: 'Who sees what',
      text: `Signed-in users see a professional’s profile and reviews, and professionals see a hirer’s name and jobs. A profile photo opens for anyone who has its link.
Others see your location only to within about 275 metres. A hired professional sees the job’s exact place.
Your phone number is shown only to the other side of a hire, while it is active and for %{phoneDays} days after it is completed. Your e-mail is never shown to other users.
A chat is between its two people. Moderators see what is reported, and your Support tickets.`,
    },
    id: {
      title: 'Your ID',
      text: `Only the last 4 digits of the number are sent with the file that you choose. Only moderators can open the file, and each view is logged.
The file is erased as soon as it is approved or rejected. The type, the last 4 digits and the result stay with your account.`,
    },
    outside: {
      title: 'Who else gets data',
      text: `An SMS or e-mail provider gets your number or address, to deliver your sign-in code.
Where a street map is shown, your device loads it from Mapbox, which sees your internet address and the area that you look at.
There are no adverts or trackers, and we sell no data.`,
    },
    device: {
      title: 'On your device',
      text: `The app keeps your sign-in and what you last saw, so that you can read it offline. Logging out or deleting your account clears these.
It uses your location, camera and microphone only when you ask it to.`,
    },
    deletion: {
      title: 'When you delete your account',
      text: `It is hidden at once and you are signed out everywhere. Open jobs, applications, offers and hires end, and others see “Former user”.
For %{graceDays} days you can sign in to restore it, or to erase it at once. A suspended account cannot be erased early.
Then your details, photos, jobs, applications, whole chats, tickets, reports and ID records are erased, with the text of reviews about you. Backups expire after %{backupDays} days, so nothing is left by day %{promiseDays}.`,
    },
    kept: {
      title: 'What stays afterwards',
      text: `Reviews that you wrote stay as “Former user”, tied neither to you nor to each other, unless you chose to remove them.
The other side keeps the category, dates and status of each hire, the stars that they gave, and the updates that they got, without your name.
We keep the dates of the erasure, and a one-way fingerprint of the account’s random number so that no backup can bring it back. After Erase now, a fingerprint of that sign-in stays for about a day, to confirm the erasure to your phone.`,
    },
    choices: {
      title: 'Your choices',
      text: `In Settings you can correct your details, download your data and delete your account. Without the app, open /delete-account on this service’s website.
For a question or a complaint, write to Support in the app.`,
    },
  },
};
