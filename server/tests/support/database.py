from shoplark.core.database import connect_to_database

TERMINATE_CONNECTIONS = """
    SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
    WHERE datname = current_database() AND backend_type = 'client backend'
        AND pid <> pg_backend_pid() AND query ~ $1
"""


async def terminate_connections(database_url, *, last_statement=""):
    """End the connections to one temporary database whose last statement matches a regular expression."""
    connection = await connect_to_database(database_url)
    await connection.execute(TERMINATE_CONNECTIONS, last_statement)
    await connection.close()
