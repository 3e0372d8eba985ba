from django.urls import path

from leadline.intake.views import connection, export, hosted_form, imports, intake

urlpatterns = [
    path("intake/<uuid:org_id>", intake.IntakeView.as_view()),
    path("forms/<slug:form_token>", hosted_form.HostedFormView.as_view()),
    path("form-connection", connection.FormConnectionView.as_view()),
    path("form-connection/deliveries", connection.DeliveryListView.as_view()),
    path("form-connection/test-lead", connection.TestLeadView.as_view()),
    path("leads/export", export.ExportView.as_view()),
    path("leads/imports", imports.ImportListView.as_view()),
    path("leads/imports/<uuid:import_id>", imports.ImportView.as_view()),
    path("leads/imports/<uuid:import_id>/columns", imports.ImportColumnsView.as_view()),
    path("leads/imports/<uuid:import_id>/confirm", imports.ImportConfirmationView.as_view()),
    path("leads/imports/<uuid:import_id>/skipped-rows", imports.SkippedRowListView.as_view()),
]
