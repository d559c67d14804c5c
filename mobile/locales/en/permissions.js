export const permissions = {
  location: {
    title: 'Share your location to get orders',
    why: 'We use it to send you the nearest orders and to track a delivery. Sharing stops the moment you go offline.',
    refused: 'You cannot get orders without it. In settings, allow Location while using the app.',
    approximate: 'An approximate location can be kilometres off. Choose Precise.',
  },
  camera: {
    title: 'Allow the camera',
    why: 'We use it only for the photos that you take: your documents, pickups, drop-offs and problems.',
    refused: 'You cannot take the photo without it. In settings, allow Camera.',
  },
  notifications: {
    title: 'Never miss an order',
    why: 'Notifications ring for a new order while you are in another app, and tell you about your wallet and shifts.',
    refused: 'Notifications are off. You can turn them on in settings.',
  },
};
