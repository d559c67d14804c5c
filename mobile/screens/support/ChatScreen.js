import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Composer } from '../../components/support/Composer.js';
import { Thread } from '../../components/support/Thread.js';
import { EmptyState, Header, IconTile, QueryView, SavedDataNotice, Screen } from '../../components/ui/index.js';
import { makeStyles } from '../../context/ThemeContext.js';
import { useIsAgentTyping, useThread } from '../../hooks/support/useThread.js';
import { useHasNetwork } from '../../hooks/useAppData.js';

export function ChatScreen({ navigation }) {
  const { t } = useTranslation('support');
  const styles = useStyles();
  const { query, rows } = useThread();
  const isAgentTyping = useIsAgentTyping();
  const hasNetwork = useHasNetwork();

  const header = (
    <Header
      title={t('chat.title')}
      subtitle={t(isAgentTyping ? 'chat.typing' : 'chat.subtitle')}
      trailing={<IconTile round icon="headset" tone="accent" />}
      onBack={navigation.goBack}
    >
      {hasNetwork && rows.length > 0 && <SavedDataNotice query={query} />}
    </Header>
  );

  return (
    <Screen form scroll={false} header={header} footer={<Composer />}>
      {rows.length > 0 ? (
        <Thread query={query} rows={rows} isAgentTyping={isAgentTyping} />
      ) : (
        <ScrollView tabIndex={0} contentContainerStyle={styles.state}>
          <QueryView query={query}>
            {() => <EmptyState icon="chatbubbles" title={t('chat.empty.title')} text={t('chat.empty.text')} />}
          </QueryView>
        </ScrollView>
      )}
    </Screen>
  );
}

const useStyles = makeStyles(({ space }) => ({
  state: { flexGrow: 1, padding: space.lg },
}));
