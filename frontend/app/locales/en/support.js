export default {
  title: 'Support',
  write: 'Write to us at any hour',
  message: 'Your message',
  send: 'Send',
  close: 'Close ticket',
  history: 'Your tickets',
  noTickets: 'You have not written to us yet.',
  older: 'Show older',
  answers: 'Quick answers',
  acknowledgement: 'We have your message. A person will reply here, and you will be notified.',
  sender: {
    moderator: 'Support',
    automatic: 'Automatic reply',
  },
  status: {
    waiting: 'Waiting',
    answered: 'Answered',
    closed: 'Closed',
  },
  topics: {
    fees: {
      question: 'Is there a fee?',
      answer: 'No. There is no commission. Hirer and cook agree the pay and settle it directly.',
    },
    phone: {
      question: 'When is my number shared?',
      answer: 'Only during a hire, and for 30 days after it is completed.',
    },
    badge: {
      question: 'What does the ID badge mean?',
      answer: 'A moderator saw a government ID in that name. It is not a police check.',
    },
    safety: {
      question: 'Someone is troubling me',
      answer:
        'Choose Report on their profile, job or chat. You can block them there too. If you are in danger, call 112.',
    },
  },
};
