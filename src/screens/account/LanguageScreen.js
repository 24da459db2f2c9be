import { useDispatch, useSelector } from 'react-redux';
import { Page } from '../../components/ui/Page';
import { RadioRow } from '../../components/ui/RadioRow';
import { Section } from '../../components/ui/Section';
import { useTextFormat } from '../../hooks/useTextFormat';
import { getDeviceLanguage, LANGUAGE_NAMES } from '../../locales/languages';
import { setLanguage } from '../../store/deviceSlice';

export function LanguageScreen() {
  const { t } = useTextFormat();
  const dispatch = useDispatch();
  const chosenLanguage = useSelector((state) => state.device.language);

  return (
    <Page>
      <Section note={t('account.language.note')}>
        <RadioRow
          title={t('account.language.followPhone')}
          subtitle={LANGUAGE_NAMES[getDeviceLanguage()]}
          isSelected={chosenLanguage === null}
          onPress={() => dispatch(setLanguage(null))}
        />
        {Object.entries(LANGUAGE_NAMES).map(([language, name]) => (
          <RadioRow
            key={language}
            title={name}
            isSelected={chosenLanguage === language}
            onPress={() => dispatch(setLanguage(language))}
          />
        ))}
      </Section>
    </Page>
  );
}
