import { requirePostgres } from "../api/postgres";

await requirePostgres();
