import { useTranslation } from 'react-i18next';

import { useLanguage } from '@/shared/i18n';
import { useServices } from '@/shared/services';
import { Row, TextLink } from '@/shared/ui';

const PAGES = ['terms', 'privacy'] as const;

export function LegalLinks() {
  const { t } = useTranslation('auth');
  const { apiUrl, links, toast } = useServices();
  const language = useLanguage();

  function openPage(page: string) {
    links
      .openUrl(`${apiUrl}/${page}?language=${language}`)
      .catch(() => toast.show({ message: t('legal.openFailed') }));
  }

  return (
    <Row justify="center" gap="lg" isWrapping>
      {PAGES.map((page) => (
        <TextLink
          key={page}
          role="link"
          color="textSecondary"
          label={t(`legal.${page}`)}
          onPress={() => openPage(page)}
        />
      ))}
    </Row>
  );
}
