import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { enableScreens } from 'react-native-screens';

import { App } from '@/app/App';
import { isRightToLeft, useLanguage } from '@/shared/i18n';
import { ThemeProvider } from '@/shared/theme';

import { ContactPickerHost } from './ContactPickerHost';
import { DialogHost } from './DialogHost';
import { NotificationHost } from './NotificationHost';
import { createPreviewServices } from './previewServices';
import { ToastHost } from './ToastHost';

// As on a phone, an inactive tab is then hidden, and cannot take the focus.
enableScreens();

const services = createPreviewServices();

// On a phone, a multiline TextInput grows with its text.
const TEXT_INPUT_CSS = 'textarea { field-sizing: content; }';

export default function PreviewApp() {
  const language = useLanguage();
  // react-native-web resolves start and end from `dir`, which React Native's types lack.
  const directionProps = { dir: isRightToLeft(language) ? 'rtl' : 'ltr' };

  useEffect(() => {
    document.documentElement.lang = language;
  }, [language]);

  return (
    <View {...directionProps} style={styles.root}>
      <style>{TEXT_INPUT_CSS}</style>
      <App services={services} />
      <ThemeProvider>
        <ToastHost />
        <NotificationHost />
        <ContactPickerHost />
        <DialogHost />
      </ThemeProvider>
    </View>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, overflow: 'hidden' } });
