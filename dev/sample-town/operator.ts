export const SAMPLE_OPERATOR = {
  operatorName: 'Withenford Town Council',
  operatorAddress: 'Guildhall, 24 Market Square, Withenford',
  operatorPhone: '+44 1632 960000',
  operatorEmail: 'guide@withenford.example',
  operatorWebsite: 'https://withenford.example',
  privacyPolicy: [
    'You can use this guide without an account. It shows no advertising and does not track you.',
    'Your favourites, notes and settings stay on your phone. The camera picture is never recorded or sent.',
    'When you ask for directions while online, your position and destination are sent to our server to work out the route.',
    'When you write to us, we keep your message and contact details so that we can reply. To have them deleted, write to guide@withenford.example.',
  ].join('\n\n'),
  legalNotice: [
    'This guide is published by Withenford Town Council, Guildhall, 24 Market Square, Withenford. The Town Clerk is responsible for its content.',
    'Withenford is a fictional town. Its places, people and history are invented, and its phone numbers and web addresses are reserved for examples.',
  ].join('\n\n'),
};
