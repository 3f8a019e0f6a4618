import { TemplatesScreen } from './TemplatesScreen';

export const messageScreens = {
  Templates: () => TemplatesScreen,
};
