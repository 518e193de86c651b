import EmptyState from "./EmptyState";
import Footer from "./Footer";
import Header from "./Header";
import Screen from "./Screen";
import ScrollContent from "./ScrollContent";

/** A screen that is one EmptyState. `children` are the footer's buttons. */
export default function MessageScreen({ children, ...emptyStateProps }) {
  return (
    <Screen>
      <Header title="Offramp" />
      <ScrollContent>
        <EmptyState {...emptyStateProps} />
      </ScrollContent>
      <Footer>{children}</Footer>
    </Screen>
  );
}
