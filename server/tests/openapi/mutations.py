"""Plans which values replace which fields of a valid request.

A mutation maps locations to their new values. No location in it lies inside another.
"""

from uuid import UUID

from tests.openapi.field_values import generate_field_values
from tests.openapi.requests import find_references, replace_value


def find_value(container, location):
    for key in location:
        container = container[key] if isinstance(container, list) else (container or {}).get(key)
    return container


def generate_values_by_location(random, operation, request, caller):
    values_by_location = {}
    for location, schema in operation.list_fields():
        valid_value = find_value(request, location)
        if valid_value is None and schema["type"] == "array":
            valid_value = operation.build_value(location[-1], schema)
        values_by_location[location] = generate_field_values(random, schema, valid_value)

    for location, reference in find_references(operation.build_template()):
        row_ids = [caller.get_foreign_id(reference.table_name), UUID(int=random.getrandbits(128))]
        values_by_location[location] += [f"{reference.prefix}{row_id}" for row_id in row_ids]
    return values_by_location


def select_disjoint_locations(locations):
    """Return those of `locations` that neither contain nor lie inside an earlier one."""
    selected_locations = []
    for location in locations:
        if all(location[: len(other)] != other[: len(location)] for other in selected_locations):
            selected_locations.append(location)
    return selected_locations


def pack_mutations(random, values_by_location):
    """Yield mutations of as many fields as possible, which together use each value once."""
    queues = {location: random.sample(values, len(values)) for location, values in values_by_location.items()}
    while locations := select_disjoint_locations(location for location, queue in queues.items() if queue):
        yield {location: queues[location].pop() for location in locations}


def sample_mutation(random, values_by_location):
    """Return a mutation of two or more of the fields."""
    locations = random.sample(list(values_by_location), random.randint(2, len(values_by_location)))
    return {
        location: random.choice(values_by_location[location])
        for location in select_disjoint_locations(locations)
    }


def apply_mutation(request, mutation):
    for location, value in mutation.items():
        request = replace_value(request, location, value)
    return request


def is_field_invalid(response, location):
    """Return whether `response` is a validation error that names the field at `location` or one inside it."""
    prefix = ".".join(map(str, location[1:])) + "."
    match response.status_code == 422 and response.json():
        case {"code": "invalid_input", "fields": paths}:
            return any(f"{path}.".startswith(prefix) for path in paths)
        case {"code": "invalid_cursor"}:
            return location == ("query", "cursor")
    return False
