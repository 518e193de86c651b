import { useState } from "react";

import Button from "~/components/Button";
import Header from "~/components/Header";
import Screen from "~/components/Screen";
import TabFooter from "~/components/TabFooter";
import NotificationBell from "~/containers/NotificationBell";
import ServiceList from "~/containers/services/ServiceList";
import SyncBanner from "~/containers/SyncBanner";
import { formatCount, formatNumber, joinDetails } from "~/domain/formatText";
import { useServices } from "~/hooks/useServices";
import { useUser } from "~/hooks/useUser";

import DirectoryRow from "./DirectoryRow";
import EmptyDirectory from "./EmptyDirectory";
import ServiceSheet from "./ServiceSheet";

function formatServiceCounts(services) {
  const inactiveCount = services.filter(({ active }) => !active).length;
  return joinDetails(
    formatCount(services.length, "service"),
    inactiveCount > 0 && `${formatNumber(inactiveCount)} inactive`,
  );
}

export default function Services({ navigation }) {
  const { role, agencyName } = useUser();
  const { services, isLoading } = useServices();
  const [openedServiceId, setOpenedServiceId] = useState(null);
  const openedService = services.find(({ id }) => id === openedServiceId);
  const isAdmin = role === "admin";
  const hasServices = services.length > 0;

  const addService = () => navigation.navigate("ServiceForm");
  const importServices = () =>
    navigation.navigate("Import", { recordType: "services" });

  function editOpenedService() {
    setOpenedServiceId(null);
    navigation.navigate("ServiceForm", { serviceId: openedServiceId });
  }

  return (
    <Screen>
      <Header
        title="Services"
        subtitle={hasServices ? formatServiceCounts(services) : agencyName}
        actions={<NotificationBell />}
      />
      <SyncBanner />
      <ServiceList
        services={services}
        isLoading={isLoading}
        emptyState={
          <EmptyDirectory
            isAdmin={isAdmin}
            onAdd={addService}
            onImport={importServices}
          />
        }
        renderRow={(service) => (
          <DirectoryRow service={service} onOpen={setOpenedServiceId} />
        )}
      />
      {isAdmin && hasServices && (
        <TabFooter>
          <Button
            label="Import"
            icon="file-upload-outline"
            variant="tonal"
            onPress={importServices}
          />
          <Button label="Add service" icon="plus" onPress={addService} />
        </TabFooter>
      )}
      {openedService && (
        <ServiceSheet
          service={openedService}
          onEdit={isAdmin ? editOpenedService : null}
          onDismiss={() => setOpenedServiceId(null)}
        />
      )}
    </Screen>
  );
}
