import { zodResolver } from '@hookform/resolvers/zod';
import { INVITE_CODE, typedCodeSchema, type InvitePreview } from '@landlord-tenant/domain';
import { useQueryClient } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { FactList } from '../../components/common/FactList';
import { PillButton } from '../../components/common/PillButton';
import { PushedScreen } from '../../components/common/PushedScreen';
import { TextField } from '../../components/common/TextField';
import { UnitHeading } from '../../components/linking/UnitHeading';
import { useAction } from '../../hooks/useAction';
import type { Failure } from '../../services/failure';
import { previewInvite, redeemInvite } from '../../services/invites';
import type { ScreenProps } from '../../utils/routes';

export function LinkUnit({ navigation }: ScreenProps<'LinkUnit'>): ReactElement {
  const queries = useQueryClient();
  const form = useForm({ resolver: zodResolver(typedCodeSchema), defaultValues: { code: '' } });
  const typed = typedCodeSchema.safeParse(useWatch({ control: form.control })).data?.code;
  const [found, setFound] = useState<{ code: string; unit: InvitePreview }>();
  // Confirm must never link a code other than the one in the field.
  const preview = found?.code === typed ? found : undefined;

  function showRefusal({ transient, message }: Failure): boolean {
    if (transient) return false;
    setFound(undefined);
    form.setError('code', { message });
    return true;
  }

  const lookUp = useAction({
    send: previewInvite,
    onDone(unit, code) {
      Keyboard.dismiss();
      setFound({ code, unit });
    },
    onFailure: showRefusal,
    refresh: [],
  });
  const link = useAction({
    async send(code: string) {
      const tenancy = await redeemInvite(code);
      // My unit must know of the unit before it comes into view.
      await queries.refetchQueries({ queryKey: ['tenancies'] });
      return tenancy;
    },
    onDone: ({ id }) => navigation.popTo('Tabs', { screen: 'MyUnit', params: { tenancyId: id } }),
    onFailure: showRefusal,
  });
  const find = (): Promise<void> => form.handleSubmit(({ code }) => lookUp.run(code, find))();

  return (
    <PushedScreen
      title="Link unit"
      footer={
        preview ? (
          <PillButton label="Confirm" busy={link.busy} onPress={() => link.run(preview.code)} />
        ) : (
          <PillButton label="Find unit" busy={lookUp.busy} onPress={find} />
        )
      }>
      <TextField
        control={form.control}
        name="code"
        label="Invite code"
        hint={`The ${INVITE_CODE.length} characters that your landlord gave you.`}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="search"
        onSubmitEditing={find}
      />
      {preview && (
        <>
          <UnitHeading unit={preview.unit} />
          <FactList facts={{ Landlord: preview.unit.landlord_name }} />
          <AppText tone="muted">
            Confirm if this is the unit you rent. Your landlord will be told.
          </AppText>
        </>
      )}
    </PushedScreen>
  );
}
