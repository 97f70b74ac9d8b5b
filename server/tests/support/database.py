import psycopg


class Database:
    def __init__(self, url):
        self.url = url

    def execute(self, statement, *parameters):
        with psycopg.connect(self.url) as connection:
            connection.execute(statement, parameters)

    def fetch_column(self, statement, *parameters):
        with psycopg.connect(self.url) as connection:
            return [row[0] for row in connection.execute(statement, parameters)]

    def find_tables_containing(self, text):
        tables = self.fetch_column("SELECT tablename FROM pg_tables WHERE schemaname = 'public'")
        return [
            table
            for table in tables
            if self.fetch_column(f"SELECT 1 FROM {table} r WHERE strpos(r::text, %s) > 0", text)
        ]

    def count_blocked_queries(self):
        return self.fetch_column(
            "SELECT count(*) FROM pg_stat_activity"
            " WHERE datname = current_database() AND wait_event_type = 'Lock'"
        )[0]
