import type { Kind } from "@wagday/core";
import type { ImageSource } from "expo-image";
import { useEffect, useMemo, useState } from "react";
import { photoSource } from "@/lib/api/records";
import { services } from "@/lib/services";
import { useRecords } from "@/stores/records";

export function useKeptPhoto(file: string | undefined): ImageSource | null {
  const [kept, setKept] = useState<{ file: string; source: ImageSource }>();
  useEffect(() => {
    if (file)
      void services.photoFiles.uriOf(file).then((uri) => setKept({ file, source: { uri } }));
  }, [file]);
  return kept && kept.file === file ? kept.source : null;
}

/** A record's photo: the phone's own file until the server has accepted it, then the server's. */
export function usePhoto(
  kind: Kind,
  record: { id: string; dogId: string; photoUri: string | null } | undefined,
  size: "full" | "thumbnail" = "thumbnail",
): ImageSource | null {
  const connection = useRecords(({ account }) => account?.connection);
  const file = useRecords(
    ({ localPhotos }) => localPhotos[`${record?.dogId}/${kind}/${record?.id}`],
  );
  const url = record?.photoUri;
  const remote = useMemo(
    () => (url && connection ? photoSource(connection, url, size) : null),
    [connection, size, url],
  );
  return useKeptPhoto(file) ?? remote;
}
