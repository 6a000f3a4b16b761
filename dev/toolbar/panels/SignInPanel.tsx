import { useMutation, useQuery } from '@tanstack/react-query';
import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';

import { SignInErrorNotice } from '@/components/auth/SignInErrorNotice';
import { Icon } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { DEV_HOST } from '@/dev/devHost';
import { fetchInboxMessages } from '@/dev/inbox/fetchInboxMessages';
import { TEST_LOGINS, TEST_PASSWORD } from '@/dev/testLogins';
import { signInWithPassword } from '@/lib/auth/passwordSignIn';

import type { DevPanelProps } from '../devPanels';

const INBOX_POLL_INTERVAL_MS = 2000;
const VISIBLE_MESSAGE_COUNT = 3;

export function SignInPanel({ onClose }: DevPanelProps): ReactElement {
  const inbox = useQuery({
    queryKey: ['devInbox'],
    queryFn: () => fetchInboxMessages(DEV_HOST),
    refetchInterval: INBOX_POLL_INTERVAL_MS,
    gcTime: 0,
  });
  const login = useMutation({
    mutationFn: (email: string) => signInWithPassword(email, TEST_PASSWORD),
    onSuccess: onClose,
  });
  const messages = inbox.data?.slice(0, VISIBLE_MESSAGE_COUNT) ?? [];

  return (
    <>
      <SectionHeader title="Latest codes" />
      <ListGroup>
        {messages.map(({ channel, to, text, code = text }) => (
          <ListRow
            key={`${to} ${code}`}
            icon={channel === 'sms' ? 'chatbubble' : 'mail'}
            title={code}
            subtitle={`Sent to ${to}`}
            trailing={<Icon name="copy-outline" />}
            onPress={() => void setStringAsync(code).then(onClose)}
          />
        ))}
        {messages.length === 0 && (
          <ListRow icon="mail" title={inbox.isError ? 'The inbox is not running' : 'No code sent yet'} />
        )}
      </ListGroup>
      <SectionHeader title="Test logins" />
      <SignInErrorNotice error={login.error} />
      <ListGroup>
        {TEST_LOGINS.map(({ email, nickname }) => (
          <ListRow
            key={email}
            icon="person"
            title={`Sign in as ${nickname}`}
            subtitle={`${email} · ${TEST_PASSWORD}`}
            onPress={() => login.mutate(email)}
          />
        ))}
      </ListGroup>
    </>
  );
}
