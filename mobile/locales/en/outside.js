export const outside = {
  phone: { title: 'The call did not start', text: 'Copy the number and dial it yourself.' },
  whatsapp: { title: 'WhatsApp did not open', text: 'Copy the number and message it yourself.' },
  maps: { title: 'No maps app opened', text: 'Copy the place and paste it into any maps app.' },
  camera: {
    title: 'The photo was not taken',
    text: 'Close other apps, check that the phone has space, and try again.',
  },
};
