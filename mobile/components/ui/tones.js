/** The colours of each tone, by their names in the theme, and the icon that says the same without colour. */
export const tones = {
  neutral: { color: 'text', wash: 'fill', icon: 'information-circle' },
  accent: { color: 'accentText', wash: 'accentWash', icon: 'information-circle' },
  success: { color: 'success', wash: 'successWash', icon: 'checkmark-circle' },
  warning: { color: 'warning', wash: 'warningWash', icon: 'warning' },
  danger: { color: 'danger', wash: 'dangerWash', icon: 'alert-circle' },
  info: { color: 'info', wash: 'infoWash', icon: 'information-circle' },
};
