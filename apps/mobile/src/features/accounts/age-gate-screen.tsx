import { endpoints, isRefusal } from '@penpal/contract';
import { useQueryClient } from '@tanstack/react-query';
import { format } from 'date-fns/format';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { invalidateEndpoints, updateCachedResponses, useApiMutation } from '../../api/queries';
import { Button } from '../../ui/button';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { formatDate } from '../../ui/dates';
import { FieldError } from '../../ui/field';
import { Column, Row } from '../../ui/layout';
import { SelectField } from '../../ui/select-field';
import { Heading, Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { AirmailCard } from './airmail-card';
import { EntryLayout } from './entry-layout';
import { LeaveButtons } from './leave-buttons';
import { getDeviceTimeZone } from './time-zone';
import { useLeaveAccount } from './use-leave-account';

// The month is chosen by name, so that it cannot be swapped with the day.
const months = Array.from({ length: 12 }, (_, monthIndex) => {
  const date = new Date(2000, monthIndex);
  return { id: format(date, 'MM'), name: format(date, 'MMMM') };
});

function ConfirmBirthDateSheet({ birthDate, onClose }: { birthDate: string; onClose: () => void }) {
  const queryClient = useQueryClient();
  const leaveAccount = useLeaveAccount();
  const setBirthDate = useApiMutation('setBirthDate', {
    onSuccess: () =>
      updateCachedResponses(queryClient, 'getMe', {}, (me) => ({ ...me, birthDate })),
    async onError(error) {
      if (isRefusal(error, 'underage')) await leaveAccount('underage');
      if (isRefusal(error, 'birth_date_locked')) invalidateEndpoints(queryClient, ['getMe']);
    },
  });
  return (
    <ConfirmSheet
      title={`Born on ${formatDate(birthDate)}?`}
      message="Please check it. You can't change it later."
      confirmLabel="Yes, that's right"
      cancelLabel="Change it"
      mutation={setBirthDate}
      onConfirm={() => setBirthDate.mutate({ birthDate, timeZone: getDeviceTimeZone() })}
      onClose={onClose}
    />
  );
}

export function AgeGateScreen() {
  const { fontScale } = useWindowDimensions();
  const [day, setDay] = useState('');
  const [month, setMonth] = useState('');
  const [year, setYear] = useState('');
  const [error, setError] = useState<string>();
  const [dateToConfirm, setDateToConfirm] = useState<string>();

  function checkDate() {
    const [dayDigits = '', yearDigits = ''] = [day, year].map((text) =>
      text.normalize('NFKC').trim(),
    );
    if (!dayDigits || !month || yearDigits.length !== 4) {
      setError('Enter the day, the month and all four digits of the year.');
      return;
    }
    const result = endpoints.setBirthDate.input.shape.birthDate.safeParse(
      `${yearDigits}-${month}-${dayDigits.padStart(2, '0')}`,
    );
    setError(result.error?.issues[0]?.message);
    setDateToConfirm(result.data);
  }

  return (
    <EntryLayout>
      <AirmailCard>
        <Column gap="sm">
          <Heading level={1} variant="title">
            When were you born?
          </Heading>
          <Text color="pencil">
            Pen Pal Letter is for adults. Other members never see your date of birth.
          </Text>
        </Column>
        <Column gap="sm">
          <Row gap="sm" isWrapping style={{ alignItems: 'flex-start' }}>
            <View style={{ flex: 3, minWidth: 48 * fontScale }}>
              <TextField label="Day" inputMode="numeric" value={day} onChangeText={setDay} />
            </View>
            <View style={{ flex: 7, minWidth: 126 * fontScale }}>
              <SelectField
                label="Month"
                options={months}
                selectedIds={month ? [month] : []}
                onChange={([id = '']) => setMonth(id)}
              />
            </View>
            <View style={{ flex: 4, minWidth: 64 * fontScale }}>
              <TextField
                label="Year"
                inputMode="numeric"
                value={year}
                onChangeText={setYear}
                onSubmitEditing={checkDate}
              />
            </View>
          </Row>
          <FieldError error={error} />
        </Column>
        <Button label="Continue" onPress={checkDate} />
      </AirmailCard>
      <LeaveButtons />
      {dateToConfirm !== undefined && (
        <ConfirmBirthDateSheet
          birthDate={dateToConfirm}
          onClose={() => setDateToConfirm(undefined)}
        />
      )}
    </EntryLayout>
  );
}
