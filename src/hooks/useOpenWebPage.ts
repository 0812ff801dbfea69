import { reportFailure } from "../components/ui/toast";
import { useRuntime } from "./useRuntime";

export function useOpenWebPage(): (url: string) => void {
  const { links } = useRuntime().services;
  return (url) => reportFailure(links.openWebPage(url), "Couldn't open the page.");
}
