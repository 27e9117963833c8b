export const RAW_KIND_ICONS = {
  text: 'chatbubble-outline',
  voice: 'mic-outline',
  image: 'image-outline',
  spreadsheet: 'grid-outline',
} as const;
