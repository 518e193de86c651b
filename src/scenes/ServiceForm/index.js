import { yupResolver } from "@hookform/resolvers/yup";
import { useState } from "react";
import { useForm } from "react-hook-form";

import Button from "~/components/Button";
import ConfirmSheet from "~/components/ConfirmSheet";
import { useSnackbar } from "~/components/SnackbarHost";
import FormScreen from "~/containers/FormScreen";
import { serviceSchema } from "~/domain/serviceSchema";
import { useServices } from "~/hooks/useServices";
import { useUserData } from "~/hooks/useUserData";

import ServiceFields from "./ServiceFields";

/** Edits the service `route.params.serviceId`, or adds one without it. */
export default function ServiceForm({ navigation, route }) {
  const { api, sync } = useUserData();
  const showSnackbar = useSnackbar();
  const { services } = useServices();
  const [service] = useState(() =>
    services.find(({ id }) => id === route.params?.serviceId),
  );
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const form = useForm({
    resolver: yupResolver(serviceSchema),
    defaultValues: serviceSchema.cast(service, {
      assert: false,
      stripUnknown: true,
    }),
  });
  const params = { path: { id: service?.id } };

  async function closeForm(message) {
    await sync.syncNow();
    showSnackbar(message);
    navigation.goBack();
  }

  async function saveService(body) {
    await (service
      ? api.PATCH("/services/{id}", { params, body })
      : api.POST("/services", { body }));
    await closeForm(service ? "Service saved" : "Service added");
  }

  async function deleteService() {
    await api.DELETE("/services/{id}", { params });
    await closeForm("Service deleted");
  }

  return (
    <FormScreen
      form={form}
      title={service ? "Edit service" : "Add service"}
      submitLabel="Save service"
      isGuarded={!isConfirmingDelete}
      onSubmit={saveService}
    >
      <ServiceFields />
      {service && (
        <Button
          label="Delete service"
          icon="trash-can-outline"
          variant="dangerTonal"
          onPress={() => setIsConfirmingDelete(true)}
        />
      )}
      {isConfirmingDelete && (
        <ConfirmSheet
          title="Delete this service?"
          message={`${service.name} will leave the directory. Cases already referred to it keep their referrals.`}
          confirmLabel="Delete"
          onConfirm={deleteService}
          onDismiss={() => setIsConfirmingDelete(false)}
        />
      )}
    </FormScreen>
  );
}
