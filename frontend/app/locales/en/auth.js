export default {
  language: 'Language',
  tagline: 'Find a cook near you.\nNo agency. No commission.',
  phone: { label: 'Mobile number', example: '10-digit number', instead: 'Use mobile number instead' },
  email: { label: 'E-mail', example: 'name@example.com', instead: 'Use e-mail instead' },
  sendCode: 'Send code',
  terms: 'Terms',
  privacy: 'Privacy',
  code: {
    title: 'Enter your code',
    sent: 'We sent a code here. It works for 10 minutes.',
    label: '6-digit code',
    verify: 'Sign in',
    resend: 'Send a new code',
    resendIn: 'You can ask for a new code in %{seconds} s',
    resent: 'A new code is on its way.',
  },
  demo: {
    open: 'Try a sample account',
    title: 'Sample accounts',
    about: 'These people are made up. You can also sign up with any number and the code %{code}.',
    code: 'This demo sends nothing. The code is %{code}.',
  },
};
