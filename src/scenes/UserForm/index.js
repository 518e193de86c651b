import { yupResolver } from "@hookform/resolvers/yup";
import { useForm } from "react-hook-form";

import Card from "~/components/Card";
import RadioList from "~/components/RadioList";
import { useSnackbar } from "~/components/SnackbarHost";
import ChoiceField from "~/containers/fields/ChoiceField";
import TextField from "~/containers/fields/TextField";
import FormScreen from "~/containers/FormScreen";
import { buildOptions } from "~/domain/options";
import { ROLES } from "~/domain/staffLabels";
import { invitationSchema, userSchema } from "~/domain/staffRules";
import { MAX_LENGTHS } from "~/domain/textRules";
import { useStaffRefresh } from "~/hooks/useStaffRefresh";
import { useUserData } from "~/hooks/useUserData";

import TeamField from "./TeamField";

const ROLE_OPTIONS = buildOptions(ROLES);
const EMPTY_INVITATION = {
  displayName: "",
  email: "",
  role: "responder",
  teamId: null,
};
const FIELD_MESSAGES = {
  email: { duplicate: "This email already has an account." },
};

/** Edits `route.params.user`, or invites a user without it. */
export default function UserForm({ navigation, route }) {
  const user = route.params?.user;
  const { api } = useUserData();
  const refreshStaff = useStaffRefresh();
  const showSnackbar = useSnackbar();
  const form = useForm({
    resolver: yupResolver(user ? userSchema : invitationSchema),
    defaultValues: user
      ? userSchema.cast(user, { stripUnknown: true })
      : EMPTY_INVITATION,
  });

  async function saveUser(body) {
    await (user
      ? api.PATCH("/users/{id}", { params: { path: { id: user.id } }, body })
      : api.POST("/users", { body }));
    await refreshStaff();
    showSnackbar(user ? "Changes saved" : `Invitation sent to ${body.email}`);
    navigation.goBack();
  }

  return (
    <FormScreen
      form={form}
      title={user ? "Edit user" : "Invite user"}
      subtitle={user?.email ?? "The invitation works for 7 days"}
      submitLabel={user ? "Save changes" : "Send invitation"}
      fieldMessages={FIELD_MESSAGES}
      onSubmit={saveUser}
    >
      <Card>
        <TextField
          name="displayName"
          label="Full name"
          maxLength={MAX_LENGTHS.name}
          autoCapitalize="words"
          autoCorrect={false}
          enterKeyHint={user ? "done" : "next"}
          onSubmitEditing={() => form.setFocus("email")}
        />
        {!user && (
          <TextField
            name="email"
            label="Work email"
            inputMode="email"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="done"
          />
        )}
        <TeamField />
      </Card>
      <Card>
        <ChoiceField
          name="role"
          label="Role"
          component={RadioList}
          options={ROLE_OPTIONS}
        />
      </Card>
    </FormScreen>
  );
}
