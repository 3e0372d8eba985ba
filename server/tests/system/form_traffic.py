"""Posts forms to a cluster as a form tool does, repeating a post until it is accepted."""

import contextlib
import itertools
import threading

import httpx

POST_INTERVAL_SEC = 0.5
MAX_REQUEST_COUNT = 1200


class FormTraffic:
    """Within its `with` block, posts steadily to each of `organisations` in turn."""

    def __init__(self, cluster, organisations):
        self.accepted_phones = []
        self.statuses = set()
        self._cluster = cluster
        self._organisations = itertools.cycle(organisations)
        self._phone_indexes = itertools.count()
        self._is_stopped = threading.Event()
        self._thread = threading.Thread(target=self._post_steadily)

    def __enter__(self):
        self._thread.start()
        return self

    def __exit__(self, *exception):
        self._is_stopped.set()
        self._thread.join()

    def create_phone(self):
        return f"+1212556{next(self._phone_indexes):04d}"

    def post_form(self, organisation, phone, api_name="web-1", **options):
        """Return whether the API accepted the post."""
        with contextlib.suppress(httpx.TransportError):
            response = self._cluster.send_request(
                "POST",
                f"/intake/{organisation['id']}",
                api_name=api_name,
                params={"secret": organisation["intakeSecret"]},
                json={"name": "Sam Taylor", "phone": phone, "email": get_email(phone)},
                **options,
            )
            self.statuses.add(response.status_code)
            if response.status_code == 200:
                self.accepted_phones.append(phone)
                return True
        return False

    def _post_steadily(self):
        api_names = itertools.cycle(self._cluster.api_ports)
        organisation, phone = next(self._organisations), self.create_phone()
        for _ in range(MAX_REQUEST_COUNT):
            if self.post_form(organisation, phone, next(api_names)):
                organisation, phone = next(self._organisations), self.create_phone()
            if self._is_stopped.wait(POST_INTERVAL_SEC):
                return


def get_email(phone):
    return f"lead{phone.removeprefix('+')}@example.com"
