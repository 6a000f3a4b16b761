import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActivityFlow } from '@/components/activity/ActivityFlow';
import { ItemResults } from '@/components/fitnessTest/ItemResults';
import { TestControls } from '@/components/fitnessTest/TestControls';
import { TestResultHeadline } from '@/components/fitnessTest/TestResultHeadline';
import type { FitnessTestState, TestParameters } from '@/core/activities/fitnessTest/types';
import { createFitnessTest } from '@/core/fitnessTest/createFitnessTest';
import { getTestSubject } from '@/core/fitnessTest/grading';
import { useProfile } from '@/hooks/profile/useProfile';
import { useToday } from '@/hooks/time/useToday';
import { saveFitnessTest } from '@/lib/fitnessTest/saveFitnessTest';
import type { SessionController } from '@/lib/session/sessionController';

export function FitnessTestSessionScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const parameters: TestParameters = { subject: getTestSubject(useProfile(), useToday()) };

  function openHistory(): void {
    navigation.navigate('Tabs', { screen: 'Health' }, { pop: true });
    navigation.navigate('FitnessTestHistory');
  }

  return (
    <ActivityFlow
      activityId="fitness-test"
      fixedSettings={{ parameters }}
      onFinish={(record) => saveFitnessTest(record)}
      primaryAction={{ label: t('fitnessTest.result.openHistory'), onPress: openHistory }}
      renderSessionButton={(controller) => (
        <TestControls controller={controller as SessionController<FitnessTestState>} />
      )}
      renderResultHeadline={(record) => (
        <TestResultHeadline test={createFitnessTest(record, parameters.subject)} />
      )}
      renderResultSection={(record) => {
        const test = createFitnessTest(record, parameters.subject);
        return test && <ItemResults test={test} />;
      }}
    />
  );
}
